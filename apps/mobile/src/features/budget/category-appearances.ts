import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { BuiltInCategoryName } from '@money-quests/rules/budget';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bus from 'lucide-react-native/icons/bus';
import Cookie from 'lucide-react-native/icons/cookie';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Shapes from 'lucide-react-native/icons/shapes';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';

interface CategoryAppearance {
  label: MessageDescriptor;
  icon: LucideIcon;
}

const BUILT_IN_APPEARANCES: Record<BuiltInCategoryName, CategoryAppearance> = {
  Snacks: { label: msg`Snacks`, icon: Cookie },
  Transport: { label: msg`Transport`, icon: Bus },
  Data: { label: msg`Data`, icon: Smartphone },
  Games: { label: msg`Games`, icon: Gamepad2 },
  Meals: { label: msg`Meals`, icon: Utensils },
  'Family support': { label: msg`Family support`, icon: HeartHandshake },
  Savings: { label: msg`Savings`, icon: PiggyBank },
  'Going out': { label: msg`Going out`, icon: Ticket },
  Clothes: { label: msg`Clothes`, icon: Shirt },
  School: { label: msg`School`, icon: GraduationCap },
  Streaming: { label: msg`Streaming`, icon: Tv },
  Health: { label: msg`Health`, icon: HeartPulse },
  Gifts: { label: msg`Gifts`, icon: Gift },
  Other: { label: msg`Other`, icon: Shapes },
  Allowance: { label: msg`Allowance`, icon: Wallet },
  Gigs: { label: msg`Gigs`, icon: Bike },
  Job: { label: msg`Job`, icon: Briefcase },
  Selling: { label: msg`Selling`, icon: Store },
  'Paid back': { label: msg`Paid back`, icon: HandCoins },
};

// A Map, because a learner's category may be named like an Object.prototype member.
const CATEGORY_APPEARANCES = new Map(Object.entries(BUILT_IN_APPEARANCES));

export function getCategoryIcon(name: string): LucideIcon {
  return CATEGORY_APPEARANCES.get(name)?.icon ?? Tag;
}

export function useCategoryLabel(): (name: string) => string {
  const { t } = useLingui();
  return (name) => {
    const appearance = CATEGORY_APPEARANCES.get(name);
    return appearance ? t(appearance.label) : name;
  };
}
