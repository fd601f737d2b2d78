import { removeDuplicates } from '@money-quests/rules/collections';
import type { Activity } from '@money-quests/rules/content';
import { sumBy } from '@money-quests/rules/math';
import { fleschKincaid } from 'flesch-kincaid';
import { syllable } from 'syllable';
import { listStepTexts } from './step-content.ts';

/** Shorter texts are labels. Counting each as a sentence would lower the grade. */
const MIN_PROSE_WORD_COUNT = 4;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });
const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

function listWords(text: string): string[] {
  return [...wordSegmenter.segment(text)]
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment }) => segment);
}

/** The Flesch-Kincaid grade of the prose in `allTexts`. A number counts as one syllable. */
export function calculateProseGrade(allTexts: readonly string[]): number {
  const texts = removeDuplicates(allTexts).filter(
    (text) => listWords(text).length >= MIN_PROSE_WORD_COUNT,
  );
  const words = texts.flatMap(listWords);
  return fleschKincaid({
    sentence: sumBy(texts, (text) => [...sentenceSegmenter.segment(text)].length),
    word: words.length,
    syllable: sumBy(words, (word) => Math.max(1, syllable(word))),
  });
}

export function calculateReadingGrade({ intro, ruleOfThumb, steps }: Activity): number {
  return calculateProseGrade([intro.text, ruleOfThumb, ...steps.flatMap(listStepTexts)]);
}
