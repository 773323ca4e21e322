import { getModuleExamId } from '@redstake/content';

/** Summarises `progress` for one module. It is complete with every lesson done and its exam passed. */
export function getModuleProgress(courseModule, { completedLessons, bestResults }) {
  const { index, lessonIds } = courseModule;
  const completedCount = lessonIds.filter((lessonId) => lessonId in completedLessons).length;
  const isExamOpen = completedCount === lessonIds.length;
  const bestResult = bestResults[getModuleExamId(index)] ?? null;
  return {
    completedCount,
    lessonCount: lessonIds.length,
    nextLessonId: lessonIds.find((lessonId) => !(lessonId in completedLessons)) ?? null,
    isExamOpen,
    bestResult,
    isComplete: isExamOpen && Boolean(bestResult?.passed),
  };
}

/**
 * Returns the next step in the first incomplete module, or null once the course is complete.
 * A `lessonId` of null means that the module's exam is next.
 */
export function getNextStep(modules, progress) {
  const nextModule = modules.find(
    (courseModule) => !getModuleProgress(courseModule, progress).isComplete,
  );
  if (!nextModule) return null;
  return {
    moduleIndex: nextModule.index,
    lessonId: getModuleProgress(nextModule, progress).nextLessonId,
  };
}
