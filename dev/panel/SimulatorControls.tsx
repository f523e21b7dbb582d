import { useTransition, type ReactElement } from 'react';
import { useStore } from 'zustand';

import {
  formatDuration,
  formatMetricUnit,
  formatMetricValue,
  MISSING_VALUE,
} from '@/shared/format';
import type { Metric } from '@/shared/model';

import type { SimulatedWatch } from '../simulator-bridge/connectSimulator';
import type { Effort } from '../synthetic';
import { formatIdentifier } from './formatIdentifier';
import { Select } from './Select';

const EFFORTS: Effort[] = ['tooEasy', 'onTarget', 'tooHard'];
const SKIP_DURATION_S = 60;

function formatValue(value: number | null, metric: Metric = 'hr'): string {
  if (value === null) return MISSING_VALUE;
  return `${formatMetricValue(value, metric, 'km')} ${formatMetricUnit(metric, 'km')}`;
}

export function SimulatorControls({ simulator }: { simulator: SimulatedWatch }): ReactElement {
  const { store, sendInputs, advanceTime } = simulator;
  const { connection, effort, run, displayedValue, cues, summary } = useStore(store);
  const [isSkipping, startSkip] = useTransition();

  if (connection === 'connecting') return <output>Connecting…</output>;
  if (connection === 'closed') {
    return (
      <output>
        No simulator. Run <code>npm run dev:watch</code>, then reload.
      </output>
    );
  }
  return (
    <>
      <Select
        name="runner"
        values={EFFORTS}
        value={effort}
        onChange={(next) => store.setState({ effort: next })}
      />
      <div className="buttons">
        <button disabled={run !== null} onClick={() => sendInputs({ type: 'start' })}>
          Start
        </button>
        <button
          disabled={!run || isSkipping}
          onClick={() => startSkip(() => advanceTime(SKIP_DURATION_S))}
        >
          Skip 1 min
        </button>
        <button disabled={!run?.stepLabel} onClick={() => sendInputs({ type: 'nextStep' })}>
          Next step
        </button>
        <button disabled={!run} onClick={() => sendInputs({ type: 'end' }, { type: 'done' })}>
          End
        </button>
      </div>
      <output aria-label="Watch screen">
        <strong>
          {run
            ? `${run.statusLabel} · ${formatValue(displayedValue, run.window?.metric)}`
            : 'Ready'}
        </strong>
        {run && `${formatDuration(run.durationS)} ${run.stepLabel ?? ''}`}
        {summary && `Last run: ${formatDuration(summary.secondsInWindow)} in window`}
      </output>
      <ul aria-label="Cues">
        {cues.map(({ cue, count }, index) => (
          <li key={cues.length - index}>
            {formatIdentifier(cue)} × {count}
          </li>
        ))}
      </ul>
    </>
  );
}
