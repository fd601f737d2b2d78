import { useLingui } from '@lingui/react/macro';
import type { GroupDashboard } from '@money-quests/api';
import { JOIN_CODE_LENGTH } from '@money-quests/rules/groups';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getWebAppOrigin } from '@/platform/web-app-origin';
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
import { getGroupHref, getInvitationHref } from '../routes';
import { QrCode } from './qr-code';

/** The width of the slab font's widest letters, as a multiple of the font size. */
const MAX_LETTER_WIDTH = 1.12;
/** The padding of Screen and Sign, on both sides. */
const HORIZONTAL_PADDING = 5 * SPACING.lg;

function JoinCodeSign({ group: { joinCode }, members }: GroupDashboard): ReactNode {
  const { t } = useLingui();
  const { width, height } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const contentWidth = Math.min(width, CONTENT_WIDTHS.wide) - HORIZONTAL_PADDING;
  const qrSize = isWide ? contentWidth * 0.32 : Math.min(contentWidth, height * 0.4);
  const codeWidth = isWide ? contentWidth - qrSize - SPACING.xl : contentWidth;
  const fontSize = codeWidth / (JOIN_CODE_LENGTH * MAX_LETTER_WIDTH);
  const invitationUrl = getWebAppOrigin() + getInvitationHref(joinCode);
  const titleVariant = isWide ? 'display' : 'heading';

  return (
    <Sign
      gap="md"
      align="center"
      justify="space-evenly"
      style={[styles.sign, isWide && styles.wideSign]}
    >
      <Column gap={isWide ? 'lg' : 'xs'} align="center" style={{ width: codeWidth }}>
        <Text variant={titleVariant} headingLevel={2} align="center">
          {t`Scan it or type it`}
        </Text>
        {/* The code already fills the available width. */}
        <Text
          selectable
          allowFontScaling={false}
          variant="display"
          color={PAINT.gold}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {joinCode}
        </Text>
        <Text variant={isWide ? 'title' : 'small'} align="center">
          {t`In Money Quests, open Profile, then Join group.`}
        </Text>
        <Text
          selectable
          variant="smallStrong"
          align="center"
          style={[styles.url, isWide && styles.wideUrl]}
        >
          {invitationUrl}
        </Text>
      </Column>
      <Column gap="sm" align="center">
        <QrCode label={t`QR code for ${invitationUrl}`} text={invitationUrl} size={qrSize} />
        <Text role="status" variant={titleVariant}>
          {formatMemberCount(members.length)}
        </Text>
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
  wideSign: { flexDirection: 'row' },
  url: { maxWidth: '100%' },
  wideUrl: { fontSize: 28, lineHeight: 36 },
});
