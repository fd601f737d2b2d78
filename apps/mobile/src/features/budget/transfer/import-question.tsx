import { useLingui } from '@lingui/react/macro';
import type { FileAnswers, FileQuestion } from '@money-quests/rules/budget';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { FocusTarget } from '@/ui/focus-target';
import { formatDate } from '@/ui/format';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

interface ImportQuestionProps {
  question: FileQuestion;
  onAnswer: (answer: FileAnswers) => void;
}

export function ImportQuestion({ question, onAnswer }: ImportQuestionProps): ReactNode {
  const { t } = useLingui();
  const { rowNumber, value } = question;

  function listOptions(): { label: string; answer: FileAnswers }[] {
    if (question.kind === 'date-order') {
      return question.options.map(({ dateOrder, date }) => ({
        label: formatDate(date, 'full'),
        answer: { dateOrder },
      }));
    }
    return [
      { label: t`Less than a thousand`, answer: { decimalMark: question.separator } },
      {
        label: t`A thousand or more`,
        answer: { decimalMark: question.separator === '.' ? ',' : '.' },
      },
    ];
  }

  return (
    <>
      <FocusTarget focusKey={question.kind}>
        <Section
          title={question.kind === 'date-order' ? t`Which date is this?` : t`How much is this?`}
        >
          <Text>{t`Row ${rowNumber} says “${value}”. Your answer counts for the whole file.`}</Text>
        </Section>
      </FocusTarget>
      {listOptions().map(({ label, answer }, index) => (
        <Button key={index} variant="secondary" label={label} onPress={() => onAnswer(answer)} />
      ))}
    </>
  );
}
