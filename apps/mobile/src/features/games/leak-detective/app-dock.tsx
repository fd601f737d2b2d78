import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles, useIsWideLayout } from '@/ui/theme';
import { ENAMELS, PAINT, RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { AppTile } from './app-tile';
import type { PhoneApp } from './phone-apps';

const BADGES = {
  unread: { icon: Ellipsis, backgroundColor: ENAMELS.red.base, color: PAINT.cream },
  undecided: { icon: Droplet, backgroundColor: PAINT.gold, color: PAINT.ink },
  solved: { icon: Check, backgroundColor: ENAMELS.green.base, color: PAINT.cream },
};

interface AppDockProps {
  apps: PhoneApp[];
  openAppId: string;
  onOpenApp: (appId: string) => void;
}

export function AppDock({ apps, openAppId, onOpenApp }: AppDockProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const badgeNames = { unread: t`unread`, undecided: t`keep or cancel`, solved: t`solved` };
  return (
    <View
      role="tablist"
      aria-label={t`Apps on your phone`}
      style={[styles.dock, isWide && styles.wideDock]}
    >
      {apps.map(({ id, name, picture, badge }) => (
        <Touchable
          key={id}
          role="tab"
          aria-selected={id === openAppId}
          aria-label={badge ? `${name}, ${badgeNames[badge]}` : name}
          onPress={() => onOpenApp(id)}
          style={[
            styles.app,
            isWide ? styles.wideApp : styles.narrowApp,
            id === openAppId && styles.openApp,
          ]}
        >
          <View>
            <AppTile picture={picture} size={isWide ? 48 : 38} />
            {badge && (
              <View style={[styles.badge, { backgroundColor: BADGES[badge].backgroundColor }]}>
                <Icon icon={BADGES[badge].icon} size={11} color={BADGES[badge].color} />
              </View>
            )}
          </View>
          {isWide && (
            <Text variant="caption" align="center">
              {name}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.surfaceSunken },
  wideDock: { padding: SPACING.xs },
  app: {
    alignItems: 'center',
    gap: 2,
    paddingTop: 7,
    paddingBottom: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  narrowApp: { flexGrow: 1 },
  wideApp: { width: '25%', borderRadius: RADIUS.large },
  openApp: { backgroundColor: colors.surface, borderColor: colors.link },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    padding: 2,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: PAINT.cream,
  },
}));
