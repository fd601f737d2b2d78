import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { announceMessage } from '@/platform/accessibility';
import { IconButton } from './button';
import { Row } from './layout';

interface StepperProps extends PropsWithChildren {
  /** The buttons are named "Less: {label}" and "More: {label}". */
  label: string;
  value: number;
  minimum?: number;
  maximum: number;
  increment?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

/** Minus and plus buttons around `children`. */
export function Stepper({
  label,
  value,
  minimum = 0,
  maximum,
  increment = 1,
  format = String,
  onChange,
  children,
}: StepperProps): ReactNode {
  const { t } = useLingui();

  function changeValue(nextValue: number): void {
    announceMessage(`${label}: ${format(nextValue)}`);
    onChange(nextValue);
  }

  return (
    <Row gap="xs" justify="center">
      <IconButton
        variant="secondary"
        icon={Minus}
        label={t`Less: ${label}`}
        isDisabled={value - increment < minimum}
        onPress={() => changeValue(value - increment)}
      />
      {children}
      <IconButton
        variant="secondary"
        icon={Plus}
        label={t`More: ${label}`}
        isDisabled={value + increment > maximum}
        onPress={() => changeValue(value + increment)}
      />
    </Row>
  );
}
