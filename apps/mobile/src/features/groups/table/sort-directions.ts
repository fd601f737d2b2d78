import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { SortDirection } from '@money-quests/rules/groups';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

export const SORT_DIRECTIONS: Record<
  SortDirection,
  { icon: LucideIcon; label: MessageDescriptor }
> = {
  ascending: { icon: ArrowUp, label: msg`lowest first` },
  descending: { icon: ArrowDown, label: msg`highest first` },
};
