import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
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

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  isAtLimit: boolean;
  onPress: () => void;
}

/** Disabling a focused button drops keyboard focus, so a button that was pressed is only dimmed. */
function StepButton({ isAtLimit, onPress, ...props }: StepButtonProps): ReactNode {
  const { t } = useLingui();
  const [wasPressed, setWasPressed] = useState(false);

  function handlePress(): void {
    setWasPressed(true);
    if (isAtLimit) announceMessage(t`That is the limit.`);
    else onPress();
  }

  return (
    <IconButton
      {...props}
      variant="secondary"
      isDisabled={isAtLimit && !wasPressed}
      style={isAtLimit && wasPressed && { opacity: 0.4 }}
      onPress={handlePress}
    />
  );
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
      <StepButton
        icon={Minus}
        label={t`Less: ${label}`}
        isAtLimit={value - increment < minimum}
        onPress={() => changeValue(value - increment)}
      />
      {children}
      <StepButton
        icon={Plus}
        label={t`More: ${label}`}
        isAtLimit={value + increment > maximum}
        onPress={() => changeValue(value + increment)}
      />
    </Row>
  );
}
