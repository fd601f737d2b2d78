import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text, type TextTone } from './text';
import { Touchable } from './touchable';

interface LinkRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  tone?: TextTone;
  onPress: () => void;
}

/** A row in a Panel that opens another screen or a dialog. */
export function LinkRow({ icon, label, description, tone, onPress }: LinkRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={{ justifyContent: 'center' }}>
      <Row gap="md">
        <Icon icon={icon} size={22} tone={tone ?? 'link'} />
        <Column gap="none" fill>
          <Text variant="bodyStrong" tone={tone}>
            {label}
          </Text>
          {description ? (
            <Text variant="small" tone="textMuted">
              {description}
            </Text>
          ) : null}
        </Column>
        <Icon icon={ChevronRight} tone="textMuted" />
      </Row>
    </Touchable>
  );
}
