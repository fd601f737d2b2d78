import {
  SNAPSHOT_DURATION_MS,
  type FutureMeObservation,
  type Snapshot,
} from '@money-quests/rules/games/future-me';
import { useEffect, useState } from 'react';
import { useIsMotionReduced } from '@/ui/motion';

/**
 * Returns each snapshot of the last move in turn, then null. It affects only the picture: a new
 * move is accepted at any time and restarts the playback.
 */
export function usePlayback(
  { snapshots, newSnapshotCount }: FutureMeObservation,
  { isPaused }: { isPaused: boolean },
): Snapshot | null {
  const isMotionReduced = useIsMotionReduced();
  const [playedCount, setPlayedCount] = useState(snapshots.length);
  const index = Math.max(playedCount, snapshots.length - newSnapshotCount);
  const snapshot = isMotionReduced ? null : (snapshots[index] ?? null);
  const isPlaying = snapshot !== null && !isPaused;

  useEffect(() => {
    if (!isPlaying) return;
    const timeoutId = setTimeout(() => setPlayedCount(index + 1), SNAPSHOT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [index, isPlaying]);

  return snapshot;
}
