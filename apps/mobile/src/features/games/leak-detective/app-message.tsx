import type { Expression } from '@money-quests/rules/curriculum';
import type { PropsWithChildren, ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createThemedStyles, useIsWideLayout } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { AppTile, type AppPicture } from './app-tile';

interface AppMessageProps extends PropsWithChildren {
  senderName: string;
  picture: AppPicture;
  expression?: Expression;
  text: string;
}

/** The open app's message. `children` appear below it. */
export function AppMessage({
  senderName,
  picture,
  expression,
  text,
  children,
}: AppMessageProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  useAnnouncement(`${senderName}: ${text}`);
  return (
    <Column gap="xs">
      <Row align="flex-end" gap="xs" style={isWide && styles.wideMessage}>
        <AppTile picture={picture} expression={expression} size={isWide ? 104 : 44} />
        <Appear key={text} style={[styles.bubble, isWide && styles.wideBubble]}>
          <Text variant="caption" tone="textMuted">
            {senderName}
          </Text>
          <Text>{text}</Text>
        </Appear>
      </Row>
      <Row gap="xs" justify="flex-end" wrap>
        {children}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wideMessage: { flexDirection: 'column', alignItems: 'center', gap: SPACING.sm },
  wideBubble: { alignSelf: 'stretch', paddingVertical: SPACING.sm, borderBottomLeftRadius: 14 },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 14,
    borderBottomLeftRadius: 2,
    backgroundColor: colors.background,
  },
}));
