import { t } from '@lingui/core/macro';
import type { Expression } from '@money-quests/rules/curriculum';
import {
  assessRule,
  MONTH_COUNT,
  type FutureMeObservation,
  type Goal,
  type SavingRule,
} from '@money-quests/rules/games/future-me';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Column, Row } from '@/ui/layout';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import { LearnerPortrait } from '../learner-portrait';

/** Fits the name and two lines, so that the steppers below do not move between reactions. */
const MIN_TEXT_HEIGHT = 54;

interface Reaction {
  speakerName: string;
  expression: Expression;
  text: string;
}

function getDeficitText({ level }: FutureMeObservation, rule: SavingRule, goal: Goal): string {
  const { title } = goal;
  if (level.lockedAprBasisPoints !== null) {
    return goal.dueMonthIndex === MONTH_COUNT - 1
      ? t`Now for the ${title}. Lock more away for me!`
      : t`I need the ${title} before the lock opens. More Easy savings, please!`;
  }
  return rule.easyPercent === 0
    ? t`I really want the ${title}! Press + to save some pay for me.`
    : t`That is not enough for the ${title}. Can you save a bit more?`;
}

function getReaction(observation: FutureMeObservation, rule: SavingRule): Reaction {
  const assessment = assessRule(observation, rule);
  const speakerName = t`Future Me`;
  switch (assessment.status) {
    case 'underfunded': {
      const text = getDeficitText(observation, rule, assessment.goal);
      return { speakerName, expression: 'worried', text };
    }
    case 'unreachable': {
      const { title } = assessment.goal;
      const text = t`We need some luck to get the ${title} now. Save any extra money!`;
      return { speakerName, expression: 'sad', text };
    }
    case 'unbuffered': {
      const text = t`That is only just enough. What if something breaks?`;
      return { speakerName, expression: 'thinking', text };
    }
    case 'sufficient': {
      const text = t`That covers me, and Now Me still has some fun. Deal!`;
      return { speakerName, expression: 'excited', text };
    }
    case 'excessive': {
      const text = t`Hey! Future Me has more than enough. Leave some fun for me!`;
      return { speakerName: t`Now Me`, expression: 'annoyed', text };
    }
  }
}

interface RuleReactionProps {
  observation: FutureMeObservation;
  rule: SavingRule;
}

export function RuleReaction({ observation, rule }: RuleReactionProps): ReactNode {
  const { speakerName, expression, text } = getReaction(observation, rule);
  useAnnouncement(`${speakerName}: ${text}`);
  return (
    <Panel style={{ paddingVertical: SPACING.xs, paddingHorizontal: SPACING.sm }}>
      <Row>
        <Appear key={text} effect="pop">
          <LearnerPortrait expression={expression} size={48} />
        </Appear>
        <Column gap="none" fill style={{ minHeight: MIN_TEXT_HEIGHT }}>
          <Text variant="caption" tone="link">
            {speakerName}
          </Text>
          <Text variant="small">{text}</Text>
        </Column>
      </Row>
    </Panel>
  );
}
