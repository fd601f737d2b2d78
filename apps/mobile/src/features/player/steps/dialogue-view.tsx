import {
  dialogueRules,
  getNodeText,
  listShuffledReplies,
  replayMoves,
  type DialogueMove,
  type DialogueStep,
} from '@money-quests/rules/steps';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { FocusTarget } from '@/ui/focus-target';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { OptionCard } from '@/ui/option-card';
import { Text } from '@/ui/text';
import { useIsWideLayout } from '@/ui/theme';
import { SpeakerScene } from '../speaker-scene';
import { SpeechPanel } from '../speech-panel';
import { DialogueMeters } from './dialogue-meters';
import { ExhibitView } from './exhibit-view';
import { SpeakerLayout } from './speaker-layout';
import type { StepViewProps } from './step-view-props';

export function DialogueView({
  step,
  seed,
  moves,
  feedback,
  onMove,
}: StepViewProps<DialogueStep, DialogueMove>): ReactNode {
  const isWide = useIsWideLayout();
  const state = replayMoves(dialogueRules, step, seed, moves);
  const { node } = state;
  const showsPrompt = isWide || moves.length === 0;
  return (
    <SpeakerLayout speaker={node.speaker} expression={node.expression}>
      <FocusTarget focusKey={node.id}>
        <Column gap="sm">
          {showsPrompt && <Text variant={isWide ? 'heading' : 'smallStrong'}>{step.prompt}</Text>}
          {!isWide && (
            <SpeakerScene speaker={node.speaker} expression={node.expression} height={112} />
          )}
          <SpeechPanel speaker={node.speaker} text={getNodeText(state)} />
        </Column>
      </FocusTarget>
      <DialogueMeters meters={state.meters} />
      {feedback ?? (
        <Appear key={node.id}>
          <Column gap="sm">
            {step.exhibit && <ExhibitView exhibit={step.exhibit} />}
            {listShuffledReplies(state).map((reply) => (
              <OptionCard key={reply.id} onPress={() => onMove({ replyId: reply.id })}>
                <Row>
                  <Icon icon={MessageCircle} tone="link" />
                  <Text>{reply.text}</Text>
                </Row>
              </OptionCard>
            ))}
          </Column>
        </Appear>
      )}
    </SpeakerLayout>
  );
}
