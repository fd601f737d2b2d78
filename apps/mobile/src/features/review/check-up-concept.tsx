import { useLingui } from '@lingui/react/macro';
import { COURSE } from '@money-quests/course';
import { QUESTION_BANK } from '@money-quests/course/questions';
import { getItemById } from '@money-quests/rules/collections';
import type { ConceptId } from '@money-quests/rules/curriculum';
import type { CheckUpProgress, CheckUpStage } from '@money-quests/rules/progress';
import { getCheckUpForm } from '@money-quests/rules/review';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useAccount } from '@/features/account';
import { CONCEPT_NAMES } from '@/features/quests/concept-names';
import { Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

export function CheckUpConcept({
  conceptId,
  checkUps,
}: {
  conceptId: ConceptId;
  checkUps: CheckUpProgress;
}): ReactNode {
  const { t } = useLingui();
  const testedMisconception = getCheckUpForm(QUESTION_BANK, useAccount().id, 'after')
    .map((question) => getItemById(COURSE.misconceptions, question.misconception))
    .find(({ concept }) => concept === conceptId);

  function isCorrect(stage: CheckUpStage): boolean {
    return checkUps[stage]?.correctConceptIds.includes(conceptId) ?? false;
  }

  function renderTag(stage: CheckUpStage, stageName: string): ReactNode {
    if (!checkUps[stage]) return null;
    if (isCorrect(stage))
      return <Tag status="positive" icon={Check} label={t`${stageName}: right`} />;
    return <Tag icon={Minus} label={t`${stageName}: not yet`} />;
  }

  return (
    <Panel testID={`check-up-${conceptId}`} gap="xs">
      <Text variant="bodyStrong">{t(CONCEPT_NAMES[conceptId])}</Text>
      <Row wrap>
        {renderTag('before', t`Before`)}
        {renderTag('after', t`After`)}
      </Row>
      {!isCorrect('after') && <Text variant="small">{testedMisconception?.explanation}</Text>}
    </Panel>
  );
}
