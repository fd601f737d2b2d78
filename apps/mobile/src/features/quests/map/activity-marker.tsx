import type { ActivityKind } from '@money-quests/rules/curriculum';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/features/account';
import { AvatarImage } from '@/features/avatar/avatar-image';
import { Appear } from '@/ui/appear';
import { Icon } from '@/ui/icon';
import { useEnamel } from '@/ui/theme';
import { BORDER_WIDTH, DURATION_MS, PAINT, RADIUS, SPACING } from '@/ui/tokens';
import { KIND_LABELS } from '../activity-labels';
import { MAP_WIDTH, ROAD_INSET } from './map-drawings';

interface ActivityMarkerProps {
  kind: ActivityKind;
  isLocked: boolean;
  isCurrent: boolean;
}

/** The type icon of an activity, centred on the road. The current activity also has the avatar. */
export function ActivityMarker({ kind, isLocked, isCurrent }: ActivityMarkerProps): ReactNode {
  const { t } = useLingui();
  const { avatar } = useAccount();
  const enamel = useEnamel(isLocked ? 'slate' : undefined);
  return (
    <View style={styles.column}>
      {isCurrent && (
        <Appear effect="pop" delayMs={DURATION_MS.medium} style={styles.avatar}>
          <View accessible role="img" aria-label={t`You are here`}>
            <AvatarImage avatar={avatar} size={62} />
          </View>
        </Appear>
      )}
      <View style={[styles.disc, { backgroundColor: enamel.base }]}>
        <View style={[styles.pinstripe, { borderColor: isLocked ? PAINT.stone : PAINT.gold }]}>
          <Icon icon={KIND_LABELS[kind].icon} size={24} color={PAINT.cream} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: `${(100 * 2 * ROAD_INSET) / MAP_WIDTH}%`, alignItems: 'center' },
  avatar: { marginBottom: -SPACING.sm },
  disc: {
    padding: 3,
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH,
    borderColor: PAINT.ink,
  },
  pinstripe: { padding: SPACING.sm, borderRadius: RADIUS.round, borderWidth: 1.5 },
});
