import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Tag } from '@/ui/tag';
import { formatSignedChange } from '../format';

export function MoodTag({ moodChange }: { moodChange: number }): ReactNode {
  const { t } = useLingui();
  if (moodChange === 0) return null;
  const change = formatSignedChange(moodChange);
  return <Tag status={moodChange > 0 ? 'positive' : 'negative'} label={t`Mood ${change}`} />;
}
