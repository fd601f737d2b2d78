import { useLingui } from '@lingui/react/macro';
import { createRange } from '@money-quests/rules/collections';
import {
  countLoanFreeSeasons,
  SIMULATED_SEASON_COUNT,
  simulateSeasons,
  type StormSeasonObservation,
} from '@money-quests/rules/games/storm-season';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Appear } from '@/ui/appear';
import { Illustration } from '@/ui/drawing/illustration';
import { drawFill, type Drawing } from '@/ui/drawing/shapes';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { DURATION_MS, PAINT, SPACING } from '@/ui/tokens';
import { DRAW_DURATION_MS } from './weather-layers';

const COLUMN_COUNT = 20;
const CELL_UNITS = 14;

/** A loan-free season is a sailing boat, and any other season a capsized hull. */
function drawSeasons(loanFlags: readonly boolean[]): Drawing {
  function joinPaths(hasLoan: boolean, relativePath: string): string {
    return loanFlags
      .map((flag, index) => (flag === hasLoan ? `M${index * CELL_UNITS} 0${relativePath}` : ''))
      .join('');
  }
  return [
    drawFill(joinPaths(false, 'm6 1l6 7h-10z'), PAINT.cream),
    drawFill(joinPaths(false, 'm1 9h12l-2.5 3.5h-7z'), PAINT.gold),
    drawFill(joinPaths(true, 'm1 12.5h12l-2.5 -4h-2.5v-2h-2v2h-2.5z'), PAINT.coral),
  ];
}

export function SeasonSimulation({
  observation,
}: {
  observation: StormSeasonObservation;
}): ReactNode {
  const { t } = useLingui();
  const loanFlags = simulateSeasons(observation);
  const loanFreeCount = countLoanFreeSeasons(observation);
  return (
    <Sign style={{ padding: SPACING.md }}>
      <Text
        variant="heading"
        headingLevel={2}
        align="center"
      >{t`Afloat in ${loanFreeCount} of ${SIMULATED_SEASON_COUNT}`}</Text>
      <View>
        {createRange(SIMULATED_SEASON_COUNT / COLUMN_COUNT).map((rowIndex) => (
          <Appear
            key={rowIndex}
            effect="slide"
            delayMs={DRAW_DURATION_MS + rowIndex * DURATION_MS.fast}
          >
            <Illustration
              drawing={drawSeasons(
                loanFlags.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
              )}
              viewBox={`0 0 ${COLUMN_COUNT * CELL_UNITS} ${CELL_UNITS}`}
              style={{ width: '100%', aspectRatio: COLUMN_COUNT }}
            />
          </Appear>
        ))}
      </View>
      <Text
        variant="caption"
        align="center"
      >{t`Your weekly plans, tried in ${SIMULATED_SEASON_COUNT} other seasons. Each upturned boat needed a loan.`}</Text>
    </Sign>
  );
}
