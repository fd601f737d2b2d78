import {
  canAgreeTo,
  getUnpaidCents,
  type KitchenTableObservation,
} from '@money-quests/rules/games/kitchen-table';
import type { ReactNode } from 'react';
import { Appear } from '@/ui/appear';
import { Illustration } from '@/ui/drawing/illustration';
import { Row } from '@/ui/layout';
import { useArtScale } from '../scene-scale';
import { PANCAKES, PANCAKES_VIEW_BOX } from './celebration-art';
import { IdeaNote } from './idea-note';
import { PLACE_SETTING, PLACE_SETTING_VIEW_BOX } from './kitchen-art';
import type { Selection } from './selection';

const NOTE_HEIGHT = 57;

interface IdeaRowProps {
  observation: KitchenTableObservation;
  selection: Selection | null;
  onSelect: (selection: Selection) => void;
}

/** The revealed ideas. A celebration replaces them once nothing is unpaid. */
export function IdeaRow({ observation, selection, onSelect }: IdeaRowProps): ReactNode {
  const height = NOTE_HEIGHT * useArtScale();
  const { phase, ideas } = observation;
  if (getUnpaidCents(observation) === 0) {
    return (
      <Appear effect="pop">
        <Illustration drawing={PANCAKES} viewBox={PANCAKES_VIEW_BOX} style={{ height }} />
      </Appear>
    );
  }
  if (ideas.length === 0) {
    return (
      <Illustration drawing={PLACE_SETTING} viewBox={PLACE_SETTING_VIEW_BOX} style={{ height }} />
    );
  }
  const selectedIdeaId = selection?.type === 'idea' ? selection.ideaId : null;
  return (
    <Row gap="xs" align="stretch" justify="center" wrap style={{ minHeight: height }}>
      {ideas.map((idea) => (
        <IdeaNote
          key={idea.id}
          idea={idea}
          isSelected={idea.id === selectedIdeaId}
          isDisabled={phase !== 'talk'}
          hasPressHint={
            phase === 'talk' && idea.id !== selectedIdeaId && canAgreeTo(observation, idea)
          }
          onPress={() => onSelect({ type: 'idea', ideaId: idea.id })}
        />
      ))}
    </Row>
  );
}
