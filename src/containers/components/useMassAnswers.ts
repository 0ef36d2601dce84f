import type { Answer, Fork } from '@/components/Dialog';
import { PREVIEW, type Build, type BuildEdit } from '@/services/masses/build';
import { useMarginWords } from '../rockets/Preview';

const QUESTIONS = {
  added: {
    title: 'Was it there when you weighed the whole rocket?',
    message: 'If it was, the rocket’s mass already includes it, and only the list changes.',
    labels: ['It was added since', 'It was already there'],
  },
  restated: {
    title: 'Has the rocket changed since you weighed it whole?',
    message: 'If this only describes the part better, the whole-rocket weigh-in already had the truth of it.',
    labels: ['The rocket changed', 'Only a better measurement'],
  },
  rebalanced: {
    title: 'Has its balance point moved since you weighed the whole rocket?',
    message: 'The mass that it gained or lost counts either way.',
    labels: ['It has moved', 'Only a better measurement'],
  },
  removed: {
    title: 'Is it off the rocket?',
    message: 'Either way it leaves the list, and its weigh-ins leave the build log.',
    labels: ['Delete: it is off the rocket', 'Only remove it from the list'],
  },
};

export type MassQuestion = keyof typeof QUESTIONS;

/** For the line that holds the answer, where it can be corrected. */
export const answerOptions = (kind: MassQuestion): { value: boolean; label: string }[] =>
  QUESTIONS[kind].labels.map((label, at) => ({ value: at === 0, label }));

interface MassAnswers {
  /** An answer with the margin that it would give. */
  answerOf(label: string, edit: BuildEdit): Answer;
  /** Asks, with no default, whether the rocket changed after its whole-rocket weigh-in. */
  askWhether(kind: MassQuestion, editOf: (isChange: boolean) => BuildEdit): Fork;
}

export function useMassAnswers(build: Build, save: (edit: BuildEdit) => void): MassAnswers {
  const marginWords = useMarginWords(build.rocket.id);
  const answerOf: MassAnswers['answerOf'] = (label, edit) => ({
    label,
    detail: marginWords(edit(build, PREVIEW)),
    onChoose: () => save(edit),
  });
  return {
    answerOf,
    askWhether: (kind, editOf) => ({
      ...QUESTIONS[kind],
      answers: answerOptions(kind).map(({ value, label }) => answerOf(label, editOf(value))),
    }),
  };
}
