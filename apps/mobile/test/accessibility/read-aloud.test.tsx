import { screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { FIRST_GAME, FIRST_QUIZ } from '../drivers/course-lookup';
import { nativeAdapter } from '../drivers/native-adapter';
import { playMoves, playUntilStep } from '../drivers/play-steps';
import { pressButton } from '../support';
import { getQuizMoves } from '../support/quiz';
import { openActivity } from './flows';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const [QUESTION] = FIRST_QUIZ.steps;

/** The texts that were queued since speech last stopped. */
let queuedTexts: string[];

beforeEach(() => {
  queuedTexts = [];
  jest.mocked(Speech.speak).mockImplementation((text) => void queuedTexts.push(text));
  jest.mocked(Speech.stop).mockImplementation(async () => void (queuedTexts = []));
});

function expectSpeech(text: string) {
  return waitFor(() => expect(queuedTexts.join('\n')).toContain(text));
}

test('nothing is spoken while the setting is off', async () => {
  await openActivity(FIRST_QUIZ);
  await playUntilStep(nativeAdapter, FIRST_QUIZ.steps, 0);
  expect(queuedTexts).toEqual([]);
});

test('the intro is spoken', async () => {
  await openActivity(FIRST_QUIZ, 'Read aloud');
  await expectSpeech(FIRST_QUIZ.intro.text);
});

test('a question is spoken with its options', async () => {
  await openActivity(FIRST_QUIZ, 'Read aloud');
  await pressButton('Start');
  await expectSpeech(QUESTION.prompt);
  for (const option of QUESTION.options) await expectSpeech(option.text);
});

test('the verdict and the feedback replace the question', async () => {
  await openActivity(FIRST_QUIZ, 'Read aloud');
  const seed = await playUntilStep(nativeAdapter, FIRST_QUIZ.steps, 0);
  await playMoves(nativeAdapter, FIRST_QUIZ.steps, seed, 0, getQuizMoves(100)[0]);
  await pressButton('Check');
  await waitFor(() => expect(queuedTexts).toEqual(['Spot on!', QUESTION.feedback]));
});

test('a prerendered game is silent during its intro', async () => {
  await openActivity(FIRST_GAME, 'Read aloud');
  await screen.findByTestId('coach-tip', { includeHiddenElements: true });
  await waitFor(() => expect(queuedTexts).toEqual([FIRST_GAME.intro.text]));
});

test("a game's coach tip is spoken", async () => {
  await openActivity(FIRST_GAME, 'Read aloud');
  await pressButton('Start');
  const tip = await screen.findByTestId('coach-tip');
  await expectSpeech(tip.children[0]);
});

test('speech stops when the learner leaves the activity', async () => {
  await openActivity(FIRST_QUIZ, 'Read aloud');
  await expectSpeech(FIRST_QUIZ.intro.text);
  await pressButton('Back');
  await waitFor(() => expect(queuedTexts).toEqual([]));
});
