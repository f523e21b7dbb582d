import './panel.css';

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { devOptionsSchema, type DevOptions } from '../options';
import { resetSession, services, setOption, simulator, useDevOptions } from '../session';
import { Select } from './Select';
import { SimulatorControls } from './SimulatorControls';

const MIN_WINDOW_WIDTH = 780;
const RUN_COUNTS = ['0', '20', '60', '2000'];

function OptionSelect({
  name,
}: {
  name: Exclude<keyof DevOptions, 'simulatorPort'>;
}): ReactElement {
  const value = useDevOptions((options) => String(options[name]));
  const values: string[] =
    name === 'runCount'
      ? [...new Set([...RUN_COUNTS, value])]
      : devOptionsSchema.shape[name].unwrap().options;
  return (
    <Select name={name} values={values} value={value} onChange={(next) => setOption(name, next)} />
  );
}

/** Renders nothing at phone width. */
export function ControlPanel(): ReactElement | null {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;
  return (
    <aside id="panel" aria-label="Control panel">
      <h2>Watch</h2>
      <OptionSelect name="watch" />
      <OptionSelect name="watchApp" />
      {simulator ? (
        <SimulatorControls simulator={simulator} />
      ) : (
        <div className="buttons">
          <button onClick={() => services.watch.startRun()}>Start a run</button>
          <button onClick={services.watch.endRun}>End the run</button>
        </div>
      )}

      <h2>Phone</h2>
      <OptionSelect name="health" />
      <OptionSelect name="notifications" />
      <OptionSelect name="storage" />

      <h2>Initial data (replaces your edits)</h2>
      <OptionSelect name="onboarding" />
      <OptionSelect name="settings" />
      <OptionSelect name="runCount" />
      <OptionSelect name="runSource" />
      <button onClick={resetSession}>Reset everything</button>
    </aside>
  );
}
