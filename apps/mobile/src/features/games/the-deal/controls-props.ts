import type { DealMove, DealObservation, Offer } from '@money-quests/rules/games/the-deal';

export interface ControlsProps {
  observation: DealObservation;
  onMove: (move: DealMove) => void;
}

export interface OfferControlsProps extends ControlsProps {
  offer: Offer;
}
