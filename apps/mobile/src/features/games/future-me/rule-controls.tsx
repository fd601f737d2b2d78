import { useLingui } from '@lingui/react/macro';
import {
  MAX_SAVING_PERCENT,
  MONTHS_PER_PERIOD,
  projectPeriodSmiles,
  RULE_INCREMENT_PERCENT,
  type FutureMeObservation,
  type SavingRule,
} from '@money-quests/rules/games/future-me';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { useIsLargeText } from '@/ui/font-scale';
import { Column, Row } from '@/ui/layout';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { CoachTip } from '../coach-tip';
import { formatSmileCount, getAccountName } from './future-me-text';
import { getRuleTip } from './future-me-tips';

interface ShareStepperProps {
  label: string;
  percent: number;
  otherPercent: number;
  onChange: (percent: number) => void;
}

function ShareStepper({ label, percent, otherPercent, onChange }: ShareStepperProps): ReactNode {
  return (
    <Column gap="xs" fill>
      <Text variant="smallStrong" align="center">{`${label} ${percent}%`}</Text>
      <Stepper
        label={label}
        value={percent}
        maximum={MAX_SAVING_PERCENT - otherPercent}
        increment={RULE_INCREMENT_PERCENT}
        format={(value) => `${value}%`}
        onChange={onChange}
      />
    </Column>
  );
}

interface RuleControlsProps {
  observation: FutureMeObservation;
  rule: SavingRule;
  onChange: (rule: SavingRule) => void;
  onSubmit: () => void;
}

export function RuleControls({
  observation,
  rule,
  onChange,
  onSubmit,
}: RuleControlsProps): ReactNode {
  const { t } = useLingui();
  const { level, monthIndex, planChange } = observation;
  const isLargeText = useIsLargeText();
  const firstMonth = monthIndex + 1;
  const lastMonth = monthIndex + MONTHS_PER_PERIOD;
  return (
    <>
      <FocusTarget>
        <CoachTip
          speaker={planChange?.speaker ?? 'samira'}
          text={planChange?.text ?? getRuleTip(observation)}
        />
      </FocusTarget>
      <Row gap="none" wrap>
        <Column accessible gap="none" fill style={isLargeText && { minWidth: '100%' }}>
          <Text variant="caption" tone="textMuted" align="center">{t`Now Me gets`}</Text>
          <Text variant="bodyStrong" align="center">
            {formatSmileCount(projectPeriodSmiles(observation, rule))}
          </Text>
          <Text
            variant="caption"
            tone="textMuted"
            align="center"
          >{t`in ${MONTHS_PER_PERIOD} months`}</Text>
        </Column>
        <ShareStepper
          label={getAccountName('easy')}
          percent={rule.easyPercent}
          otherPercent={rule.lockedPercent}
          onChange={(easyPercent) => onChange({ ...rule, easyPercent })}
        />
        {level.lockedAprBasisPoints !== null && (
          <ShareStepper
            label={getAccountName('locked')}
            percent={rule.lockedPercent}
            otherPercent={rule.easyPercent}
            onChange={(lockedPercent) => onChange({ ...rule, lockedPercent })}
          />
        )}
      </Row>
      <Button icon={Play} label={t`Run months ${firstMonth} to ${lastMonth}`} onPress={onSubmit} />
    </>
  );
}
