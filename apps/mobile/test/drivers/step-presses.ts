import { getItemAt, getItemById } from '@money-quests/rules/collections';
import type {
  AllocateMove,
  ChoiceMove,
  DialogueMove,
  DialogueState,
  DragSortMove,
  DragSortState,
  GameStepState,
  Step,
  TrueFalseMove,
} from '@money-quests/rules/steps';
import { createButton, listStepperPresses, type Control, type GameDriver } from './control.ts';
import { GAME_DRIVERS } from './game-driver-table.ts';

/** Lists the presses that make `move` in `state`. Both come from the rules of `step`. */
export function listMovePresses(step: Step, state: unknown, move: unknown): Control[] {
  switch (step.kind) {
    case 'choice': {
      const option = getItemById(step.options, (move as ChoiceMove).optionId);
      return [{ role: 'radio', name: option.text }];
    }
    case 'truefalse':
      return [{ role: 'radio', name: (move as TrueFalseMove).value ? 'True' : 'False' }];
    case 'dragsort':
      return (state as DragSortState).shuffledItems.map((item) => {
        const categoryId = (move as DragSortMove).categoryIdByItemId[item.id]!;
        return createButton(`Put in ${getItemById(step.categories, categoryId).text}`);
      });
    case 'allocate':
      return step.buckets.flatMap((bucket, index) => {
        const amountCents = getItemAt((move as AllocateMove).amountsCents, index);
        return listStepperPresses(bucket.text, amountCents / step.incrementCents);
      });
    case 'dialogue': {
      const { replies } = (state as DialogueState).node;
      return [createButton(getItemById(replies, (move as DialogueMove).replyId).text)];
    }
    case 'game': {
      const { rules, currentState } = state as GameStepState;
      const listGamePresses = GAME_DRIVERS[step.gameId] as GameDriver<unknown, unknown>;
      return listGamePresses(rules.getObservation(currentState), move);
    }
  }
}
