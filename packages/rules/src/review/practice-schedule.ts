import { getItemAt } from '../collections/index.ts';
import { compareAttempts, type AttemptResult } from '../progress/index.ts';

const INTERVAL_DAYS = [1, 3, 7, 21];
const MS_PER_DAY = 86_400_000;

interface ScheduleEntry {
  intervalIndex: number;
  /** A day number from getDayNumber. */
  dueDay: number;
}

/** Converts a YYYY-MM-DD calendar date to a count of days, without a time zone. */
export function getDayNumber(localDate: string): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

function createEntry(day: number, intervalIndex: number): ScheduleEntry {
  return { intervalIndex, dueDay: day + getItemAt(INTERVAL_DAYS, intervalIndex) };
}

/** A correct answer before the due day does not lengthen the interval. */
function applyCorrectAnswer(entry: ScheduleEntry | undefined, day: number): ScheduleEntry {
  if (!entry) return createEntry(day, 0);
  if (day < entry.dueDay) return entry;
  return createEntry(day, Math.min(entry.intervalIndex + 1, INTERVAL_DAYS.length - 1));
}

/** Returns an entry for each misconception id that the learner has shown or practised. */
export function createPracticeSchedule(
  results: readonly AttemptResult[],
): Map<string, ScheduleEntry> {
  const schedule = new Map<string, ScheduleEntry>();
  for (const result of [...results].sort(compareAttempts)) {
    const day = getDayNumber(result.localDate);
    const practiceAnswers = result.activityId === 'practice' ? (result.reviewAnswers ?? []) : [];
    for (const { misconceptionId, isCorrect } of practiceAnswers) {
      if (isCorrect)
        schedule.set(misconceptionId, applyCorrectAnswer(schedule.get(misconceptionId), day));
    }
    for (const misconceptionId of result.misconceptionIds)
      schedule.set(misconceptionId, createEntry(day, 0));
  }
  return schedule;
}
