import { useLingui } from '@lingui/react/macro';
import { CONCEPT_IDS } from '@money-quests/rules/curriculum';
import type { CheckUpProgress } from '@money-quests/rules/progress';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { IntroCard } from '@/features/player/intro-card';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-header';
import { Sign } from '@/ui/sign';
import { Text } from '@/ui/text';
import { CheckUpConcept } from './check-up-concept';

function StageTotal({ label, correctCount }: { label: string; correctCount: number }): ReactNode {
  const { t } = useLingui();
  const questionCount = CONCEPT_IDS.length;
  return (
    <Column gap="none" align="center">
      <Text variant="smallStrong">{label}</Text>
      <Text variant="title">{t`${correctCount} of ${questionCount}`}</Text>
    </Column>
  );
}

export function CheckUpResults({ checkUps }: { checkUps: CheckUpProgress }): ReactNode {
  const { t } = useLingui();
  const { before, after } = checkUps;
  if (!before && !after) return <Redirect href="/home" />;
  return (
    <Screen
      title={t`Check-up`}
      backHref="/home"
      footer={<Button label={t`Done`} onPress={() => goBack('/home')} />}
    >
      {after ? (
        <>
          <FocusTarget>
            <Sign>
              <Row justify="space-around" wrap>
                {before && (
                  <StageTotal label={t`Before`} correctCount={before.correctConceptIds.length} />
                )}
                <StageTotal label={t`After`} correctCount={after.correctConceptIds.length} />
              </Row>
            </Sign>
          </FocusTarget>
          <Text
            variant="small"
            tone="textMuted"
          >{t`There was one question on each skill, so take this as a hint, not a grade.`}</Text>
          {CONCEPT_IDS.map((conceptId) => (
            <CheckUpConcept key={conceptId} conceptId={conceptId} checkUps={checkUps} />
          ))}
        </>
      ) : (
        <IntroCard
          speaker="samira"
          text={t`Thank you. I have sealed your answers in an envelope. We will open it after Quest 4.`}
        />
      )}
    </Screen>
  );
}
