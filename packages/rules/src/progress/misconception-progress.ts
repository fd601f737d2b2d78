import type { AttemptResult } from './attempt.ts';

/** A misconception is cleared by correct answers on this many dates after it was last shown. */
const CLEARING_DATE_COUNT = 2;

type CorrectAnswer = Pick<AttemptResult, 'finishedAt' | 'localDate'>;

interface MisconceptionRecord {
  lastShownAt?: string;
  /** The last correct practice answer of each of the latest CLEARING_DATE_COUNT dates. */
  correctAnswers?: CorrectAnswer[];
}

/** Keyed by misconception id. */
export type MisconceptionProgress = Record<string, MisconceptionRecord>;

function getSortKey({ finishedAt, localDate }: CorrectAnswer): string {
  return finishedAt + localDate;
}

function keepLatestAnswers(answers: CorrectAnswer[]): CorrectAnswer[] {
  return answers
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1))
    .filter(
      (answer, index, all) =>
        all.findIndex(({ localDate }) => localDate === answer.localDate) === index,
    )
    .slice(0, CLEARING_DATE_COUNT);
}

export function updateMisconceptionProgress(
  current: MisconceptionProgress,
  result: AttemptResult,
): MisconceptionProgress {
  const { finishedAt, localDate } = result;
  const records = { ...current };
  for (const id of result.misconceptionIds) {
    if ((records[id]?.lastShownAt ?? '') < finishedAt)
      records[id] = { ...records[id], lastShownAt: finishedAt };
  }
  if (result.activityId !== 'practice') return records;

  for (const { misconceptionId: id, isCorrect } of result.reviewAnswers ?? []) {
    if (!isCorrect) continue;
    const answers = [...(records[id]?.correctAnswers ?? []), { finishedAt, localDate }];
    records[id] = { ...records[id], correctAnswers: keepLatestAnswers(answers) };
  }
  return records;
}

/** Lists the misconceptions that were shown and have not been cleared since, sorted by id. */
export function listActiveMisconceptionIds(records: MisconceptionProgress): string[] {
  return Object.entries(records)
    .filter(([, { lastShownAt, correctAnswers = [] }]) => {
      if (lastShownAt === undefined) return false;
      return (
        correctAnswers.filter((answer) => answer.finishedAt > lastShownAt).length <
        CLEARING_DATE_COUNT
      );
    })
    .map(([id]) => id)
    .sort();
}
