import simulations from '../data/simulations.json' with { type: 'json' };
import { MODULE_FACTS } from './facts.js';

const MODULE_EXAM_QUESTION_COUNT = 10;

/** Returns the id of the exam that ends the module `moduleIndex`. */
export function getModuleExamId(moduleIndex) {
  return `module-${moduleIndex}`;
}

/** Every exam that earns a certificate. */
export const EXAMS = [
  ...MODULE_FACTS.map(({ index, passMark }) => ({
    id: getModuleExamId(index),
    kind: 'module',
    moduleIndex: index,
    questionCount: MODULE_EXAM_QUESTION_COUNT,
    passMark,
  })),
  ...simulations.map((simulation) => ({
    ...simulation,
    kind: 'simulation',
    moduleIndex: null,
    questionCount: simulation.parts.reduce((total, part) => total + part.questionCount, 0),
  })),
];

/** Returns the exam with `examId`, or undefined. */
export function getExam(examId) {
  return EXAMS.find(({ id }) => id === examId);
}
