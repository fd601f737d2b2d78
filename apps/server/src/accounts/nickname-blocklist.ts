import { ApiError } from '@money-quests/api';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Abusive terms that the library's dataset lacks. */
const ADDITIONAL_TERM_PATTERN =
  /h[i1]tl[e3]r|\bn[a4]z[i1]s?\b|\bkkk\b|\bkys\b|kill(your|ur)self|(big|dumb|fat|jack)[a4][s5]{2}/i;

/** Personal names that contain a blocked term, or form one with the next word ("Ana_Lee"). */
const ALLOWED_WORDS = new Set([
  'ana',
  'analia',
  'anusha',
  'anushka',
  'ashit',
  'cummings',
  'dickens',
  'dickson',
  'dikshit',
  'fagan',
  'fukuda',
  'fukushima',
  'harshit',
  'nishit',
  'pornchai',
  'semenya',
  'shital',
]);

const NUMERIC_SUFFIX_PATTERN = /_\d{2,}$/;
const WORD_BOUNDARY_PATTERN = /_+|(?<=[a-z])(?=[A-Z])/;

function removeTrailingDigits(word: string): string {
  return word.replace(/\d+$/, '');
}

function isAllowedWord(word: string): boolean {
  return ALLOWED_WORDS.has(removeTrailingDigits(word).toLowerCase());
}

export function isNicknameBlocked(nickname: string): boolean {
  const words = nickname
    .replace(NUMERIC_SUFFIX_PATTERN, '')
    .split(WORD_BOUNDARY_PATTERN)
    .map((word) => (isAllowedWord(word) ? ' ' : word));
  // Some terms match only as whole words, and others are disguised by underscores.
  const readings = [words.join(' '), words.map(removeTrailingDigits).join(' '), words.join('')];
  return readings.some((text) => matcher.hasMatch(text) || ADDITIONAL_TERM_PATTERN.test(text));
}

export function assertNicknameAllowed(nickname: string): void {
  if (isNicknameBlocked(nickname)) {
    throw new ApiError('nickname_blocked', 'nickname matches the blocklist');
  }
}
