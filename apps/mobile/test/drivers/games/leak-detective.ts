import { getItemById } from '@money-quests/rules/collections';
import type {
  LeakDetectiveMove,
  LeakDetectiveObservation,
} from '@money-quests/rules/games/leak-detective';
import { createButton, escapePattern, matchPrefix, type Control } from '../control.ts';

function createAppTab(name: string): Control {
  return { role: 'tab', name: new RegExp(`^${escapePattern(name)}(,|$)`) };
}

function createChargeRadio(chargeIndex: number): Control {
  return { role: 'radio', name: matchPrefix(`Charge ${chargeIndex + 1}:`) };
}

export function listLeakDetectivePresses(
  { suspects }: LeakDetectiveObservation,
  move: LeakDetectiveMove,
): Control[] {
  if (move.type === 'nextCase') return [createButton('Next case')];
  if (move.type === 'note') return [createButton('Note it')];
  if (move.type === 'wait') return [createAppTab('Clips'), createButton(matchPrefix('Watch it'))];
  if (move.type === 'dispute') {
    return [
      createAppTab('Bank'),
      createChargeRadio(move.chargeIndex),
      createButton(matchPrefix('Report ')),
    ];
  }
  const suspectTab = createAppTab(getItemById(suspects, move.suspectId).name);
  if (move.type === 'match')
    return [suspectTab, createChargeRadio(move.chargeIndex), createButton(matchPrefix('Pin '))];
  if (move.type === 'inspect') return [suspectTab, createButton(/^(Find|Free) receipt$/)];
  return [suspectTab, createButton(move.type === 'keep' ? 'Keep it' : 'Cancel it')];
}
