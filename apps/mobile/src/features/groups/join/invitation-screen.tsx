import { useLingui } from '@lingui/react/macro';
import { joinCodeSchema } from '@money-quests/rules/groups';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { SceneSign } from '@/features/quests/scene-sign';
import { TownScene } from '@/features/quests/town-scene';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useAccessLevel } from '@/session/use-session';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { PAINT } from '@/ui/tokens';
import { setPendingJoinCode } from './pending-join-code';

function Invitation({ joinCode }: { joinCode: string }): ReactNode {
  const { t } = useLingui();
  const isFocused = useIsFocused();
  const isSignedIn = useAccessLevel() !== 'signed-out';

  useEffect(() => {
    if (!isFocused) return;
    setPendingJoinCode(joinCode);
    if (isSignedIn) router.replace('/');
  }, [isFocused, isSignedIn, joinCode]);

  if (isSignedIn) return null;
  return (
    <Screen title={t`Money Quests`} backHref="/welcome">
      <SceneSign scene={<TownScene />} sceneAspectRatio={2}>
        <Text
          variant="heading"
          headingLevel={2}
          align="center"
        >{t`You're invited to a group`}</Text>
        <Text variant="display" align="center" color={PAINT.gold}>
          {joinCode}
        </Text>
      </SceneSign>
      <Text align="center">
        {t`First you need a nickname. Then you can see the group and choose whether to join.`}
      </Text>
      <Button label={t`I'm new here`} onPress={() => router.navigate('/learner-sign-up')} />
      <Button
        variant="secondary"
        label={t`I already have a nickname`}
        onPress={() => router.navigate('/learner-sign-in')}
      />
    </Screen>
  );
}

/** The target of a group's QR code. It is reachable at every access level. */
export function InvitationScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const joinCode = joinCodeSchema.safeParse(code).data;
  return joinCode ? <Invitation joinCode={joinCode} /> : <NotFoundScreen />;
}
