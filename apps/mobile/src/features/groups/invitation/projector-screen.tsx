import { useLingui } from '@lingui/react/macro';
import type { GroupDashboard } from '@money-quests/api';
import { JOIN_CODE_LENGTH } from '@money-quests/rules/groups';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { OfflineBanner } from '@/sync';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { CONTENT_WIDTHS, PAINT, SPACING } from '@/ui/tokens';
import { formatMemberCount } from '../format';
import { useDashboardQuery } from '../queries';
import { QueryPlaceholder } from '../query-placeholder';
import { getGroupHref, getInvitationUrl } from '../routes';
import { QrCode } from './qr-code';

/** The width of the slab font's widest letters with their spacing, as a multiple of the font size. */
const MAX_LETTER_WIDTH = 1.32;
/** The padding of Screen and Sign, on both sides. */
const HORIZONTAL_PADDING = 5 * SPACING.lg;

function JoinCodeSign({ group: { joinCode }, members }: GroupDashboard): ReactNode {
  const { t } = useLingui();
  const { width, height } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const contentWidth = Math.min(width, CONTENT_WIDTHS.wide) - HORIZONTAL_PADDING;
  const qrSize = Math.min(contentWidth, height * (isWide ? 0.5 : 0.4));
  const fontSize = Math.min(contentWidth / (JOIN_CODE_LENGTH * MAX_LETTER_WIDTH), height * 0.22);
  const invitationUrl = getInvitationUrl(joinCode);
  const titleVariant = isWide ? 'display' : 'heading';

  return (
    <Sign gap="sm" justify="space-evenly" style={styles.sign}>
      {/* The code already fills the available space. */}
      <Text
        selectable
        allowFontScaling={false}
        variant="display"
        headingLevel={2}
        align="center"
        color={PAINT.gold}
        style={{ fontSize, lineHeight: fontSize * 1.25, letterSpacing: fontSize * 0.07 }}
      >
        {joinCode}
      </Text>
      <Column align="center" justify="center" style={isWide && styles.wideDetails}>
        <QrCode label={t`QR code for ${invitationUrl}`} text={invitationUrl} size={qrSize} />
        <Column gap={isWide ? 'xl' : 'sm'} style={styles.instructions}>
          <Text variant={isWide ? 'display' : 'body'} align="center">
            {t`Scan to join, or go to`}
          </Text>
          <Text selectable variant="smallStrong" align="center" style={isWide && styles.wideText}>
            {invitationUrl}
          </Text>
          <Text variant="small" align="center" style={isWide && styles.wideText}>
            {t`Already playing? Type the code in Profile.`}
          </Text>
          <Text role="status" variant={titleVariant} align="center">
            {formatMemberCount(members.length)}
          </Text>
        </Column>
      </Column>
    </Sign>
  );
}

/** Shows no nicknames or scores, because the whole room sees it. */
export function ProjectorScreen(): ReactNode {
  const { t } = useLingui();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useDashboardQuery(groupId);
  const { data: dashboard, isOffline } = query;
  return (
    <Screen title={dashboard?.group.name ?? t`Group`} backHref={getGroupHref(groupId)} width="wide">
      {dashboard && isOffline && <OfflineBanner />}
      {dashboard ? <JoinCodeSign {...dashboard} /> : <QueryPlaceholder query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sign: { flexGrow: 1 },
  wideDetails: { flexDirection: 'row', gap: SPACING.xxl },
  instructions: { flexShrink: 1, width: '100%', maxWidth: 620 },
  wideText: { fontSize: 28, lineHeight: 36 },
});
