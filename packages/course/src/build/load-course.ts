import path from 'node:path';
import { badgeSchema } from '@money-quests/rules/badges';
import {
  activityFileSchema,
  misconceptionSchema,
  questFileSchema,
  type Course,
  type Quest,
} from '@money-quests/rules/content';
import { questionSchema, type Question, type QuestionBank } from '@money-quests/rules/review';
import { z } from 'zod';
import { COURSE_DIRECTORY, listActivityFiles, listFiles, listQuestFiles } from './course-files.ts';
import { readJsonFile } from './read-json-file.ts';
import { divideTimeLimit } from './time-model.ts';

const timedActivitySchema = activityFileSchema.transform((file) => ({
  ...file,
  stepTimeLimitsMs: divideTimeLimit(file),
}));

function loadQuest(questFilePath: string, questIndex: number): Quest {
  const quest = readJsonFile(questFilePath, questFileSchema);
  const activities = listActivityFiles(questFilePath).map((filePath, index) => ({
    ...readJsonFile(filePath, timedActivitySchema),
    questId: quest.id,
    order: index + 1,
  }));
  return { ...quest, order: questIndex + 1, activities };
}

/** Throws CourseFileError, which names the file and the field, on the first invalid file. */
export function loadCourse(courseDirectory: string = COURSE_DIRECTORY): Course {
  return {
    quests: listQuestFiles(courseDirectory).map(loadQuest),
    badges: readJsonFile(path.join(courseDirectory, 'badges.json'), z.array(badgeSchema)),
    misconceptions: listFiles(courseDirectory, 'misconceptions/*.json').flatMap((filePath) =>
      readJsonFile(filePath, z.array(misconceptionSchema)),
    ),
  };
}

export function loadQuestionFiles(): Omit<QuestionBank, 'templates'> {
  function readQuestionFiles(pattern: string): Question[][] {
    return listFiles(COURSE_DIRECTORY, pattern).map((filePath) =>
      readJsonFile(filePath, z.array(questionSchema)),
    );
  }
  return {
    situations: readQuestionFiles('practice/*.json').flat(),
    checkUpForms: readQuestionFiles('check-up/*.json'),
  };
}
