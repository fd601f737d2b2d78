import { useLingui } from '@lingui/react/macro';
import type { Group } from '@money-quests/api';
import { COURSE } from '@money-quests/course';
import { getItemAt } from '@money-quests/rules/collections';
import type { ReactNode } from 'react';
import { SceneSign } from '@/features/quests/scene-sign';
import { TownScene } from '@/features/quests/town-scene';
import { SplitLayout } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { GroupStatistics } from '../group-statistics';
import { GuideCard } from '../guides/guide-card';
import { InvitationButtons } from '../invitation/invitation-buttons';
import { NumberedList } from '../numbered-list';
import { getInvitationUrl } from '../routes';

export function NoMembersState({ group }: { group: Group }): ReactNode {
  const { t } = useLingui();
  return (
    <SplitLayout
      start={
        <>
          <SceneSign scene={<TownScene />} sceneAspectRatio={2.5}>
            <GroupStatistics joinCode={group.joinCode} memberCount={0} averageCompletion={null} />
          </SceneSign>
          <Section title={t`Nobody has joined yet`}>
            <Text>{t`Show the code on a big screen, or send this link. Learners appear here within seconds.`}</Text>
            <Text selectable variant="bodyStrong">
              {getInvitationUrl(group.joinCode)}
            </Text>
          </Section>
          <InvitationButtons group={group} />
        </>
      }
      end={
        <>
          <Section title={t`Your first meeting`}>
            <NumberedList
              items={[
                t`Learners scan the QR code in Projector view, or open your link. Any phone or laptop with a browser will do.`,
                t`Each makes up a nickname and a PIN. They need no real name or e-mail address.`,
                t`Have everyone keep their recovery code. You cannot reset a forgotten PIN.`,
                t`Let them play. This page then shows who is stuck and what to talk about next time.`,
              ]}
            />
          </Section>
          <GuideCard
            quest={getItemAt(COURSE.quests, 0)}
            description={t`Everyone starts here. Open its 45-minute plan.`}
          />
        </>
      }
    />
  );
}
