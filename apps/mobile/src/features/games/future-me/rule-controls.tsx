import { useLingui } from '@lingui/react/macro';
import {
  MAX_SAVING_PERCENT,
  MONTHS_PER_PERIOD,
  RULE_INCREMENT_PERCENT,
  type FutureMeObservation,
  type SavingRule,
} from '@money-quests/rules/games/future-me';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { useTextWidth } from '@/ui/font-scale';
import { Column, Row } from '@/ui/layout';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { CoachTip } from '../coach-tip';
import { getAccountName } from './future-me-text';
import { getRuleTip } from './future-me-tips';
import { RuleReaction } from './rule-reaction';

interface ShareStepperProps {
  label: string;
  caption: string;
  percent: number;
  otherPercent: number;
  onChange: (percent: number) => void;
}

function ShareStepper({
  label,
  caption,
  percent,
  otherPercent,
  onChange,
}: ShareStepperProps): ReactNode {
  const minWidth = useTextWidth(144);
  return (
    <Column gap="none" fill style={{ minWidth }}>
      <Text variant="smallStrong" align="center">
        {caption}
      </Text>
      <Stepper
        label={label}
        value={percent}
        maximum={MAX_SAVING_PERCENT - otherPercent}
        increment={RULE_INCREMENT_PERCENT}
        format={(value) => `${value}%`}
        onChange={onChange}
      >
        <Text variant="heading" align="center" style={{ minWidth: 48 }}>{`${percent}%`}</Text>
      </Stepper>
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
  const { level, planChange } = observation;
  const hasLockedAccount = level.lockedAprBasisPoints !== null;
  const easyName = getAccountName(level, 'easy');
  const lockedName = getAccountName(level, 'locked');
  return (
    <>
      <FocusTarget>
        <CoachTip
          speaker={planChange?.speaker ?? 'samira'}
          text={planChange?.text ?? getRuleTip(observation)}
        />
      </FocusTarget>
      <RuleReaction observation={observation} rule={rule} />
      <Row gap="none" wrap>
        <ShareStepper
          label={easyName}
          caption={hasLockedAccount ? easyName : t`How much of each pay will you save?`}
          percent={rule.easyPercent}
          otherPercent={rule.lockedPercent}
          onChange={(easyPercent) => onChange({ ...rule, easyPercent })}
        />
        {hasLockedAccount && (
          <ShareStepper
            label={lockedName}
            caption={lockedName}
            percent={rule.lockedPercent}
            otherPercent={rule.easyPercent}
            onChange={(lockedPercent) => onChange({ ...rule, lockedPercent })}
          />
        )}
      </Row>
      <Button icon={Play} label={t`Run ${MONTHS_PER_PERIOD} months`} onPress={onSubmit} />
    </>
  );
}
