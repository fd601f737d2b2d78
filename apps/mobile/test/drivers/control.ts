/** A control, found by its accessible role and name. A string name must match exactly. */
export interface Control {
  role: 'button' | 'radio' | 'tab' | 'checkbox' | 'switch';
  name: string | RegExp;
}

/** Lists the presses that make `move` on a board that shows `observation`. */
export type GameDriver<Observation, Move> = (observation: Observation, move: Move) => Control[];

export function createButton(name: string | RegExp): Control {
  return { role: 'button', name };
}

export function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

export function matchPrefix(prefix: string): RegExp {
  return new RegExp(`^${escapePattern(prefix)}`);
}

/** Lists the presses that move the Stepper named `label` by `incrementCount`, which may be negative. */
export function listStepperPresses(label: string, incrementCount: number): Control[] {
  const button = createButton(`${incrementCount < 0 ? 'Less' : 'More'}: ${label}`);
  return Array.from({ length: Math.abs(incrementCount) }, () => button);
}
