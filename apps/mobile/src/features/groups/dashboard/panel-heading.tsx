import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function PanelHeading({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: LucideIcon; title: string }>): ReactNode {
  return (
    <Row>
      <Icon icon={icon} tone="link" />
      <Text variant="heading" headingLevel={3} style={{ flex: 1 }}>
        {title}
      </Text>
      {children}
    </Row>
  );
}
