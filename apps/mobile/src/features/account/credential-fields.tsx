import { useLingui } from '@lingui/react/macro';
import { PIN_LENGTH } from '@money-quests/rules/accounts';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '@/forms/form-field';
import { IconButton } from '@/ui/button';
import { SPACING } from '@/ui/tokens';

type FieldProps<Values extends FieldValues> = Omit<FormFieldProps<Values>, 'label'> & {
  label?: string;
};

function SecretField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { t } = useLingui();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      enterKeyHint="go"
      accessory={
        <IconButton
          variant="secondary"
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? t`Hide what I typed` : t`Show what I typed`}
          onPress={() => setIsVisible(!isVisible)}
          style={{ alignSelf: 'stretch' }}
        />
      }
      {...props}
    />
  );
}

/** Autofill is off, because learners share devices. */
export function PinField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useLingui();
  return (
    <SecretField
      label={t`PIN`}
      inputMode="numeric"
      autoComplete="off"
      maxLength={PIN_LENGTH}
      style={{ letterSpacing: SPACING.sm }}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useLingui();
  return <SecretField label={t`Password`} autoComplete="current-password" {...props} />;
}

export function NicknameField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useLingui();
  return <FormField label={t`Nickname`} autoComplete="off" enterKeyHint="next" {...props} />;
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useLingui();
  return (
    <FormField
      label={t`E-mail address`}
      inputMode="email"
      autoComplete="email"
      enterKeyHint="next"
      {...props}
    />
  );
}

export function RecoveryCodeField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactNode {
  const { t } = useLingui();
  return (
    <FormField
      label={t`Recovery code`}
      autoCapitalize="characters"
      autoComplete="off"
      enterKeyHint="next"
      {...props}
    />
  );
}
