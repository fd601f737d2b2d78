import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Panel } from './panel';
import { useStatusColors, type Status } from './status';
import { Text } from './text';
import { useLiveRegionFallback } from './use-announcement';

const STATUS_ICONS: Record<Status, LucideIcon> = {
  neutral: Info,
  positive: CircleCheck,
  negative: CircleAlert,
  warning: TriangleAlert,
};

interface BannerProps extends PropsWithChildren {
  status?: Status;
  icon?: LucideIcon;
  title?: string;
  message?: string;
}

export function Banner({
  status = 'neutral',
  icon = STATUS_ICONS[status],
  title,
  message,
  children,
}: BannerProps): ReactNode {
  const { color, backgroundColor } = useStatusColors(status);
  const isAlert = status === 'negative';
  useLiveRegionFallback(isAlert ? [title, message].filter(Boolean).join('. ') : '');
  return (
    <Panel
      role={isAlert ? 'alert' : 'status'}
      style={[{ backgroundColor }, status !== 'neutral' && { borderColor: color }]}
    >
      <Row align="flex-start">
        <Icon icon={icon} color={color} />
        <Column gap="xs" fill>
          {title ? (
            <Text variant="bodyStrong" color={color}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="small">{message}</Text> : null}
          {children}
        </Column>
      </Row>
    </Panel>
  );
}
