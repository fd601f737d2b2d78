import { useLingui } from '@lingui/react/macro';
import {
  listUnexplainedCharges,
  needsVerdict,
  type LeakDetectiveObservation,
} from '@money-quests/rules/games/leak-detective';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Row } from '@/ui/layout';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { formatYearlyAmount } from './leak-detective-text';

export function CaseSummary({ observation }: { observation: LeakDetectiveObservation }): ReactNode {
  const { t } = useLingui();
  const isClosed =
    listUnexplainedCharges(observation).length === 0 && !observation.suspects.some(needsVerdict);
  const yearlyAmount = formatYearlyAmount(observation.stoppedCents);
  const title = isClosed ? t`Case closed!` : t`Out of power`;
  const detail = isClosed ? t`${yearlyAmount} a year saved` : t`Apps show answers`;
  useAnnouncement(`${title} ${detail}`);
  return (
    <Appear effect="pop">
      <Sign enamel={isClosed ? 'green' : 'slate'} style={{ paddingVertical: SPACING.sm }}>
        <Row justify="space-between" wrap>
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          <Text variant="smallStrong">{detail}</Text>
        </Row>
      </Sign>
    </Appear>
  );
}
