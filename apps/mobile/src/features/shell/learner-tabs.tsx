import { useLingui } from '@lingui/react/macro';
import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { TabBar } from './tab-bar';

export function LearnerTabs(): ReactNode {
  const { t } = useLingui();
  const tabs = [
    { name: 'home', title: t`Home`, icon: House },
    { name: 'budget', title: t`Budget`, icon: Wallet },
    { name: 'leaderboard', title: t`Leaderboard`, icon: Trophy },
    { name: 'profile', title: t`Profile`, icon: UserRound },
  ];
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ color, size }) => <Icon icon={icon} color={String(color)} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
