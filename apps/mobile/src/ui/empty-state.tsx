import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Icon } from './icon';
import { Column } from './layout';
import { Sign } from './sign';
import { Text } from './text';
import { SPACING } from './tokens';

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** For empty and error states. `children` holds the action that resolves the state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" style={{ flexGrow: 1, paddingVertical: SPACING.xl }}>
      <Sign style={{ padding: SPACING.xl, transform: [{ rotate: '-4deg' }] }}>
        <Icon icon={icon} size={40} />
      </Sign>
      <Text variant="title" headingLevel={2} align="center">
        {title}
      </Text>
      <Text tone="textMuted" align="center" style={{ maxWidth: 380 }}>
        {message}
      </Text>
      {children}
    </Column>
  );
}
