import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Activity } from '@money-quests/rules/content';
import type { ActivityKind } from '@money-quests/rules/curriculum';
import type { ActivityStatus } from '@money-quests/rules/progress';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Zap from 'lucide-react-native/icons/zap';

interface IconLabel {
  icon: LucideIcon;
  label: MessageDescriptor;
}

export const KIND_LABELS: Record<ActivityKind, IconLabel> = {
  quiz: { icon: ListChecks, label: msg`Quiz` },
  minigame: { icon: Gamepad2, label: msg`Game` },
  challenge: { icon: Zap, label: msg`Challenge` },
  simulation: { icon: SlidersHorizontal, label: msg`Simulation` },
};

/** Also covers Quests, whose statuses are a subset of these. */
export const STATUS_LABELS: Record<ActivityStatus, IconLabel> = {
  locked: { icon: Lock, label: msg`Locked` },
  available: { icon: Play, label: msg`Open` },
  in_progress: { icon: Hourglass, label: msg`In progress` },
  completed: { icon: Check, label: msg`Completed` },
};

/** For example "Game · 6 min". */
export function useActivitySummary({ kind, estMinutes }: Activity): string {
  const { t } = useLingui();
  const kindName = t(KIND_LABELS[kind].label);
  return t`${kindName} · ${estMinutes} min`;
}
