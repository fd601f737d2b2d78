import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-header';
import { Section } from '@/ui/section';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';

const SECTIONS = [
  {
    title: msg`Only you see`,
    text: msg`Your budget, savings goals, Saver badge and accessibility settings. They stay on this device and are never sent anywhere. Sign out on a shared device, and the next player sees none of them.`,
  },
  {
    title: msg`Other players see`,
    text: msg`Your nickname, avatar and points, on the leaderboard. You can stay off the global one with a switch in Profile.`,
  },
  {
    title: msg`Your Quest Leader sees`,
    text: msg`Only if you join their group: your nickname, avatar, progress, scores, tries, badges, check-up results, the ideas you found tricky and when you last played. Never your budget. Leave the group and they stop seeing it.`,
  },
  {
    title: msg`The server keeps`,
    text: msg`Your nickname, avatar, results and group, so you can carry on from any device. Your PIN and recovery code are kept scrambled. For Quest Leaders it keeps an e-mail address, a scrambled password and group names. Whoever runs the server can read what is not scrambled.`,
  },
  {
    title: msg`For how long`,
    text: msg`Until you delete your account, or whoever runs the server clears out accounts that nobody uses. Deleting erases your data at once. Only a scrambled marker stays, so your other signed-in devices know to erase their copy. Old backups of the server last until they are replaced.`,
  },
];

export function PrivacyScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Your privacy`} backHref="/">
      <Sign>
        <Text variant="heading" headingLevel={2}>
          {t`We don't know who you are`}
        </Text>
        <Text>
          {t`Learners never give a real name, e-mail address, birthday or location. There are no ads and no trackers.`}
        </Text>
      </Sign>
      {SECTIONS.map(({ title, text }) => (
        <Section key={title.id} title={t(title)}>
          <Text>{t(text)}</Text>
        </Section>
      ))}
      <Button label={t`Got it`} onPress={() => goBack('/')} />
    </Screen>
  );
}
