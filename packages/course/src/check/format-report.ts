import path from 'node:path';
import { getItemAt, getItemById } from '@money-quests/rules/collections';
import type { Course, Quest } from '@money-quests/rules/content';
import { markdownTable } from 'markdown-table';
import { COURSE_DIRECTORY, listActivityFiles, listQuestFiles } from '../build/course-files.ts';
import type { CheckReport } from './check-course.ts';
import { filterByQuest, sumTimes, type ActivityMetrics } from './metrics.ts';
import type { Fault } from './rule.ts';

const LEGEND = `Minutes come from a model, not from timing learners. Pass rates are over 200 seeds.
"noisy" is sensible play with one move in five random.`;

function formatPassRates({ levels, guesses }: ActivityMetrics): string {
  return [
    ...levels.flatMap((level) => Object.entries(level.passPercents)),
    ...guesses.map(({ strategy, passPercent }) => [strategy, passPercent] as const),
  ]
    .map(([strategy, percent]) => `${strategy} ${Math.round(percent)}`)
    .join(', ');
}

function formatTotals(metrics: readonly ActivityMetrics[]): string {
  const { modelledMinutes, estMinutes, gamePercent } = sumTimes(metrics);
  return `${modelledMinutes.toFixed(1)} modelled minutes, ${estMinutes} estimated, ${Math.round(gamePercent)}% games`;
}

function formatQuestTable(quest: Quest, metrics: readonly ActivityMetrics[]): string {
  const header = ['#', 'Activity', 'Kind', 'Model', 'Est.', 'Grade', 'Pass rate (%)'];
  const rows = metrics.map((item) => [
    String(item.activity.order),
    item.activity.id,
    item.activity.kind,
    item.modelledMinutes.toFixed(1),
    String(item.activity.estMinutes),
    item.readingGrade.toFixed(1),
    formatPassRates(item),
  ]);
  return `Quest ${quest.id}, ${quest.title}: ${formatTotals(metrics)}\n${markdownTable([header, ...rows])}`;
}

function getSourcePath(course: Course, source: Fault['source']): string {
  if (typeof source === 'string') return path.join(COURSE_DIRECTORY, source);
  if ('activities' in source) return getItemAt(listQuestFiles(COURSE_DIRECTORY), source.order - 1);
  const questFilePath = getSourcePath(course, getItemById(course.quests, source.questId));
  return getItemAt(listActivityFiles(questFilePath), source.order - 1);
}

function formatFault(course: Course, { source, stepId, message }: Fault): string {
  const filePath = path.relative(process.cwd(), getSourcePath(course, source));
  return stepId ? `${filePath}, step "${stepId}": ${message}` : `${filePath}: ${message}`;
}

function formatMetrics({ quests, metrics, isWholeCourse }: CheckReport): string[] {
  if (metrics.length === 0) return ['The other checks run once these structural faults are fixed.'];
  const tables = quests.map((quest) => formatQuestTable(quest, filterByQuest(metrics, quest)));
  return [...tables, ...(isWholeCourse ? [`Course: ${formatTotals(metrics)}`] : []), LEGEND];
}

export function formatReport(report: CheckReport): string {
  const faultLines = report.faults.map((fault) => formatFault(report.course, fault));
  const faultList = [`Faults: ${faultLines.length}`, ...faultLines].join('\n');
  return [...formatMetrics(report), faultList].join('\n\n');
}
