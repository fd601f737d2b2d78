import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorText } from '@/forms/error-text';
import { Section } from '@/ui/section';
import { ToggleRow } from '@/ui/toggle-row';
import { LeaderboardToggle } from './leaderboard-toggle';
import { useSettings } from './use-settings';

const TOGGLES = [
  { name: 'isReadAloudOn', label: msg`Read aloud`, description: msg`Hear questions and feedback.` },
  {
    name: 'hasExtraTime',
    label: msg`Extra time`,
    description: msg`Ten times as long in timed challenges. Nobody else is told.`,
  },
  {
    name: 'isMotionReduced',
    label: msg`Reduce motion`,
    description: msg`No animations or vibration.`,
  },
] as const;

export function SettingsSection(): ReactNode {
  const { t } = useLingui();
  const { settings, updateSettings } = useSettings();
  const updateMutation = useMutation({ mutationFn: updateSettings });
  return (
    <Section title={t`Settings`}>
      {TOGGLES.map(({ name, label, description }) => (
        <ToggleRow
          key={name}
          label={t(label)}
          description={t(description)}
          isChecked={settings[name]}
          onChange={(isChecked) => updateMutation.mutate({ [name]: isChecked })}
        />
      ))}
      <ErrorText error={updateMutation.error} />
      <LeaderboardToggle />
    </Section>
  );
}
