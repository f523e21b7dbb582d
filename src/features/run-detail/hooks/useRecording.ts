import { useEffect, useState } from 'react';

import { useHistory, type RecordingResult } from '@/features/history';
import type { RunSummary } from '@/shared/model';

/** Returns null while loading. Loads again if `run` changes, as it does when its samples arrive. */
export function useRecording(run: RunSummary): RecordingResult | null {
  const loadRecording = useHistory((state) => state.loadRecording);
  const [result, setResult] = useState<RecordingResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void loadRecording(run.runId).then((loadedResult) => {
      if (isCurrent) setResult(loadedResult);
    });
    return () => {
      isCurrent = false;
    };
  }, [loadRecording, run]);

  return result;
}
