import { create } from 'zustand';

export type DeferredChunk = typeof import('./chunk');

interface DeferredChunkState {
  chunk: DeferredChunk | null;
  hasFailed: boolean;
}

export const useDeferredChunk = create<DeferredChunkState>(() => ({
  chunk: null,
  hasFailed: false,
}));

/** Never rejects: a failed download sets `hasFailed`, and the next call retries it. */
export async function loadDeferredChunk(): Promise<void> {
  if (useDeferredChunk.getState().chunk !== null) return;
  useDeferredChunk.setState({ hasFailed: false });
  try {
    useDeferredChunk.setState({ chunk: await import('./chunk') });
  } catch (error) {
    console.error('the deferred chunk failed to load', error);
    useDeferredChunk.setState({ hasFailed: true });
  }
}

export function getDeferredChunk(): DeferredChunk {
  const { chunk } = useDeferredChunk.getState();
  if (chunk === null) throw new Error('getDeferredChunk was called before the chunk had loaded');
  return chunk;
}
