import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Bucket } from '@money-quests/rules/budget';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { EnamelName } from '@/ui/tokens';

interface BucketAppearance {
  label: MessageDescriptor;
  pluralLabel: MessageDescriptor;
  icon: LucideIcon;
  enamel: EnamelName;
}

export const BUCKET_APPEARANCES: Record<Bucket, BucketAppearance> = {
  need: { label: msg`Need`, pluralLabel: msg`Needs`, icon: House, enamel: 'blue' },
  want: { label: msg`Want`, pluralLabel: msg`Wants`, icon: Sparkles, enamel: 'red' },
  savings: { label: msg`Savings`, pluralLabel: msg`Savings`, icon: PiggyBank, enamel: 'green' },
};
