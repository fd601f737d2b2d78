import { useLingui } from '@lingui/react/macro';
import { CONCEPT_IDS } from '@money-quests/rules/curriculum';
import type { CheckUpProgress } from '@money-quests/rules/progress';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { ReadAloud } from '@/features/player/read-aloud';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { CheckUpConcept } from './check-up-concept';
import { ReviewResultsScreen } from './review-results-screen';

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
  const screenProps = { title: t`Check-up`, speaker: 'samira', expression: 'happy' } as const;

  if (!after) {
    const text = t`Thank you. I have sealed your answers in an envelope. We will open it after Quest 4.`;
    const message = (
      <>
        <Text variant="heading" align="center">
          {text}
        </Text>
        <ReadAloud text={text} />
      </>
    );
    return <ReviewResultsScreen {...screenProps} summary={message} />;
  }

  const summary = (
    <>
      <Row justify="space-around" wrap>
        {before && <StageTotal label={t`Before`} correctCount={before.correctConceptIds.length} />}
        <StageTotal label={t`After`} correctCount={after.correctConceptIds.length} />
      </Row>
      <Text
        variant="small"
        align="center"
      >{t`There was one question on each skill, so take this as a hint, not a grade.`}</Text>
    </>
  );
  return (
    <ReviewResultsScreen {...screenProps} summary={summary}>
      {CONCEPT_IDS.map((conceptId) => (
        <CheckUpConcept key={conceptId} conceptId={conceptId} checkUps={checkUps} />
      ))}
    </ReviewResultsScreen>
  );
}
