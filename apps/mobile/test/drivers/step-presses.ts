import { getItemById } from '@money-quests/rules/collections';
import type { Step } from '@money-quests/rules/steps';
import { createButton, listStepperPresses, type Control } from './control.ts';
import { GAME_DRIVERS } from './game-driver-table.ts';

/** Lists the presses that make `move` in `state`. */
export function listMovePresses(step: Step, state, move): Control[] {
  switch (step.kind) {
    case 'choice':
      return [{ role: 'radio', name: getItemById(step.options, move.optionId).text }];
    case 'truefalse':
      return [{ role: 'radio', name: move.value ? 'True' : 'False' }];
    case 'dragsort':
      return state.shuffledItems.map((item) =>
        createButton(
          `Put in ${getItemById(step.categories, move.categoryIdByItemId[item.id]).text}`,
        ),
      );
    case 'allocate':
      return step.buckets.flatMap((bucket, index) =>
        listStepperPresses(bucket.text, move.amountsCents[index] / step.incrementCents),
      );
    case 'dialogue':
      return [createButton(getItemById(state.node.replies, move.replyId).text)];
    case 'game':
      return GAME_DRIVERS[step.gameId](state.rules.getObservation(state.currentState), move);
  }
}
