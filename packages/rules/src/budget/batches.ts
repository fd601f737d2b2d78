export const BATCH_SIZE = 1000;

/** Receives a fraction from 0 to 1. It is awaited, which lets the caller yield to the UI. */
export type ReportProgress = (fraction: number) => Promise<void>;

export async function processInBatches<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  processBatch: (batch: Item[]) => unknown,
): Promise<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    if (index > 0) await reportProgress(index / items.length);
    await processBatch(items.slice(index, index + BATCH_SIZE));
  }
}
