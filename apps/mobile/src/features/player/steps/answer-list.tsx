import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';

const STAGGER_MS = 50;

interface Answer {
  text: string;
  isSelected: boolean;
  isCorrect: boolean;
  onSelect: () => void;
}

function RevealedAnswer({ answer }: { answer: Answer }): ReactNode {
  const { t } = useLingui();
  const icon: LucideIcon = answer.isCorrect ? CircleCheck : CircleX;
  const tone = answer.isCorrect ? 'positive' : 'negative';
  return (
    <Panel>
      <Row gap="md">
        <Icon icon={icon} tone={tone} size={22} />
        <Column gap="none" fill>
          <Text variant="caption" tone={tone}>
            {answer.isSelected ? t`Your answer` : t`Right answer`}
          </Text>
          <Text>{answer.text}</Text>
        </Column>
      </Row>
    </Panel>
  );
}

export function AnswerList({
  answers,
  isRevealed,
}: {
  answers: Answer[];
  isRevealed: boolean;
}): ReactNode {
  const { t } = useLingui();
  if (isRevealed) {
    return answers
      .filter((answer) => answer.isSelected || answer.isCorrect)
      .map((answer) => <RevealedAnswer key={answer.text} answer={answer} />);
  }
  return (
    <Column gap="sm" role="radiogroup" aria-label={t`Answers`}>
      {answers.map(({ text, isSelected, onSelect }, index) => (
        <Appear key={text} delayMs={index * STAGGER_MS}>
          <OptionCard
            role="radio"
            aria-checked={isSelected}
            status={isSelected ? 'warning' : undefined}
            onPress={onSelect}
            style={{ minHeight: 56 }}
          >
            <Row gap="md">
              <Icon icon={isSelected ? CircleDot : Circle} size={22} />
              <Text>{text}</Text>
            </Row>
          </OptionCard>
        </Appear>
      ))}
    </Column>
  );
}
