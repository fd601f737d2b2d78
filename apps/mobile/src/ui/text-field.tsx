import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useId, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { scaleTextStyle } from '@/platform/font-scale';
import { useFontScale } from './font-scale';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { BORDER_WIDTH, RADIUS, SPACING, TEXT_VARIANTS } from './tokens';
import { useLiveRegionFallback } from './use-announcement';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A control beside the input, such as a button that reveals a PIN. */
  accessory?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useLiveRegionFallback(message);
  return (
    <Row gap="xs" align="flex-start">
      <Icon icon={CircleAlert} size={18} tone="negative" />
      <Text role="alert" variant="smallStrong" tone="negative">
        {message}
      </Text>
    </Row>
  );
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const fontScale = useFontScale();
  const descriptionId = useId();
  return (
    <Column gap="xs">
      <Text variant="smallStrong" aria-hidden>
        {label}
      </Text>
      <Row>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={descriptionId}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          // Blurring before the next field takes focus would close and reopen the keyboard.
          submitBehavior={props.enterKeyHint === 'next' ? 'submit' : 'blurAndSubmit'}
          {...props}
          style={scaleTextStyle([styles.input, Boolean(error) && styles.invalid, style], fontScale)}
        />
        {accessory}
      </Row>
      <Column id={descriptionId} gap="xs">
        {error ? <FieldError message={error} /> : null}
        {hint ? (
          <Text variant="small" tone="textMuted">
            {hint}
          </Text>
        ) : null}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.heading.fontSize,
  },
  invalid: { borderColor: colors.negative },
}));
