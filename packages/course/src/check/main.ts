import { runCourseCommand } from '../build/course-file-error.ts';
import { loadCourse, loadQuestionFiles } from '../build/load-course.ts';
import { QUESTION_TEMPLATES } from '../practice/templates.ts';
import { checkCourse } from './check-course.ts';
import { formatReport } from './format-report.ts';
import { checkQuestionBank } from './questions/check-question-bank.ts';

/** Returns the exit code. */
function runChecks(questArgument: string | undefined): number {
  const course = loadCourse();
  const questIds = course.quests.map((quest) => quest.id);
  const questId = questArgument === undefined ? undefined : Number(questArgument);
  if (questId !== undefined && !questIds.includes(questId)) {
    console.error(`Unknown Quest "${questArgument}"; expected one of ${questIds.join(', ')}.`);
    return 1;
  }
  const report = checkCourse(course, questId);
  if (report.isWholeCourse) {
    const bank = { ...loadQuestionFiles(), templates: QUESTION_TEMPLATES };
    report.faults.push(...checkQuestionBank(course, bank));
  }
  console.log(formatReport(report));
  return report.faults.length === 0 ? 0 : 1;
}

runCourseCommand(() => {
  process.exitCode = runChecks(process.argv[2]);
});
