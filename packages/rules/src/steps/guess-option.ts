import { findMaxBy, getItemAt } from '../collections/index.ts';
import type { Random } from '../random/index.ts';
import type { Strategy } from './step-rules.ts';

export function guessOption<Option extends { text: string }>(
  options: readonly Option[],
  strategy: Strategy,
  random: Random,
): Option {
  if (strategy === 'first') return getItemAt(options, 0);
  if (strategy === 'longest') return findMaxBy(options, (option) => option.text.length);
  if (strategy === 'shortest') return findMaxBy(options, (option) => -option.text.length);
  if (strategy === 'median') {
    const sortedOptions = [...options].sort((left, right) => left.text.length - right.text.length);
    const middleIndex = (options.length - 1) / 2;
    return random.pickItem(
      sortedOptions.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1),
    );
  }
  return random.pickItem(options);
}
