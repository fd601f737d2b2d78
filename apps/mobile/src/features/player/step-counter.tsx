import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import type { Run } from './run';

interface StepCounterProps extends Pick<Run, 'stepIndex' | 'stepStatus'> {
  stepCount: number;
}

export function StepCounter({ stepIndex, stepStatus, stepCount }: StepCounterProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWideLayout();
  const stepNumber = stepIndex + 1;
  const label = t`${stepNumber} of ${stepCount}`;
  const finishedCount = stepStatus === 'answering' ? stepIndex : stepNumber;
  return (
    <Column gap="none" style={{ minWidth: isWide ? 200 : 52 }}>
      <Text variant="smallStrong" align="right">
        {label}
      </Text>
      <View aria-hidden>
        <ProgressBar label={label} value={finishedCount} maximum={stepCount} height={9} />
      </View>
    </Column>
  );
}
