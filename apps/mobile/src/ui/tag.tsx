import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { useStatusColors, type Status } from './status';
import { Text } from './text';
import { RADIUS, SPACING } from './tokens';

interface TagProps {
  label: string;
  icon?: LucideIcon;
  status?: Status;
}

export function Tag({ label, icon, status = 'neutral' }: TagProps): ReactNode {
  const { color, backgroundColor } = useStatusColors(status);
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.small,
  },
});
