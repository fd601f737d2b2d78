import { suggestNickname } from '@money-quests/rules/accounts';
import { createRange } from '@money-quests/rules/collections';
import { expect, test } from 'vitest';
import { isNicknameBlocked } from './nickname-blocklist.ts';

test.each(['Hassan_12', 'Cassidy7', 'Yamashita', 'Ana_Lopez', 'harshit12', 'Nazia', 'Mia_455'])(
  'accepts the name %s',
  (nickname) => expect(isNicknameBlocked(nickname)).toBe(false),
);

test.each([
  ['split by underscores', 's_h_i_t'],
  ['with digits for letters', '5h1t'],
  ['joined to a name', 'johnshit'],
  ['in camel case', 'SamAss'],
  ['before a number', 'ass123'],
  ['after an allowed name', 'Harshit_sh1t'],
  ['that only the additional list has', 'Hitler88'],
])('blocks a term %s', (_description, nickname) => {
  expect(isNicknameBlocked(nickname)).toBe(true);
});

test('accepts suggested nicknames', () => {
  expect(createRange(3000).map(suggestNickname).filter(isNicknameBlocked)).toEqual([]);
});
