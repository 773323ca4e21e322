import { useNavigation } from '@react-navigation/native';
import { useRequireAccess } from './useAccess';

/** Returns a function that opens a lesson, or the paywall if its module is locked. */
export function useOpenLesson() {
  const navigation = useNavigation();
  const requireAccess = useRequireAccess();
  return async ({ id: lessonId, moduleIndex }) => {
    if (await requireAccess({ kind: 'lesson', moduleIndex }))
      navigation.navigate('Lesson', { lessonId });
  };
}
