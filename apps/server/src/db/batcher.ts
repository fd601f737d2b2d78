import { setImmediate } from 'node:timers/promises';

export const MAX_BATCH_SIZE = 16;

export interface BatchRow {
  /** The 1-based position, in the batch, of the input that the row belongs to. */
  position: number;
}

/**
 * Returns a function that resolves to the row for its input, if there is one. The inputs of one
 * event loop turn share a call of `queryBatch`. A batch waits neither for a timer nor for another.
 */
export function createBatcher<Input, Row extends BatchRow>(
  queryBatch: (inputs: Input[]) => Promise<{ rows: Row[] }>,
): (input: Input) => Promise<Row | undefined> {
  let openBatch: { inputs: Input[]; rows: Promise<Row[]> } | undefined;

  async function queryAfterCurrentTurn(inputs: Input[]): Promise<Row[]> {
    await setImmediate();
    openBatch = undefined;
    return (await queryBatch(inputs)).rows;
  }

  return async (input) => {
    if (!openBatch || openBatch.inputs.length === MAX_BATCH_SIZE) {
      const inputs: Input[] = [];
      openBatch = { inputs, rows: queryAfterCurrentTurn(inputs) };
    }
    const position = openBatch.inputs.push(input);
    const rows = await openBatch.rows;
    return rows.find((row) => row.position === position);
  };
}
