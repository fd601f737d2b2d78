import type { ReportProgress } from '@money-quests/rules/budget';
import { useState } from 'react';

interface TransferProgress {
  percent: number;
  /** Shows `startPercent` and returns a reporter that advances from there to `endPercent`. */
  startPhase: (startPercent: number, endPercent: number) => ReportProgress;
}

export function useTransferProgress(): TransferProgress {
  const [percent, setPercent] = useState(0);

  function startPhase(startPercent: number, endPercent: number): ReportProgress {
    setPercent(startPercent);
    return async (fraction) => {
      setPercent(Math.round(startPercent + fraction * (endPercent - startPercent)));
      // A macrotask lets the new value render before the next batch.
      await new Promise((resolve) => setTimeout(resolve, 0));
    };
  }

  return { percent, startPhase };
}
