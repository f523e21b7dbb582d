import * as fc from 'fast-check';

import { normalizeName } from '@/shared/format';
import { decodeMessage } from '@/shared/model';

import { SAMPLE_PLAN } from '../../dev/synthetic';
import { registerSimulationHooks } from './registerSimulationHooks';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30, endOnFailure: true };

let simulator;
let simulation;

registerSimulationHooks((fixture) => {
  simulator = fixture.simulator;
  simulation = fixture.simulation;
});

const getPhoneState = (storeName) => simulation.phone.getStores()[storeName].getState();

async function syncWindowToWatch(activeWindow) {
  getPhoneState('settings').updateSettings({ activeWindow });
  await simulation.advanceTime(1);
  return simulation.getWatchState().sync.settings.activeWindow.value;
}

/** Sends one input a second. Returns the recording that the phone stores. */
async function recordRun(inputs) {
  await simulation.sendToWatch({ type: 'start', plan: SAMPLE_PLAN });
  const { runId } = simulation.getWatchState().run;
  for (const input of inputs) {
    await simulation.advanceTime(1);
    await simulation.sendToWatch(input);
  }
  await simulation.sendToWatch({ type: 'end' }, { type: 'done' });
  await simulation.advanceTime(5);
  return getPhoneState('history').loadRecording(runId);
}

describe('the watch', () => {
  it('receives any valid pace bound unchanged', async () => {
    await fc.assert(
      fc.asyncProperty(fc.double({ min: 150, max: 1200, noNaN: true }), async (low) => {
        expect((await syncWindowToWatch({ metric: 'pace', mode: 'max', low })).low).toBe(low);
      }),
      PROPERTY_OPTIONS
    );
  });

  it.each([
    ['an emoji', 'Hills 🏃🏽‍♀️'],
    ['half of a surrogate pair', 'Hills \ud83c'],
    ['a null character', 'Hills\u0000'],
    ['JSON syntax', '"hr":[]\\'],
  ])('receives a typed name with %s', async (_description, text) => {
    const name = normalizeName(text, 'Default');

    const window = await syncWindowToWatch({ metric: 'hr', mode: 'max', high: 160, name });

    expect(window.name).toBe(name);
  });
});

describe('the phone', () => {
  it('stores a run with any heart rates, energy totals, pauses and step changes', async () => {
    const value = fc.oneof(
      fc.double({ noNaN: true, noDefaultInfinity: true }),
      fc.double({ min: 1, max: 300, noNaN: true })
    );
    const input = fc.oneof(
      fc.record({ type: fc.constant('heartRate'), bpm: value }),
      fc.record({ type: fc.constant('activeEnergy'), totalKcal: value }),
      fc.record({ type: fc.constantFrom('pause', 'resume', 'nextStep') })
    );

    await fc.assert(
      fc.asyncProperty(fc.array(input, { maxLength: 30, size: 'max' }), async (inputs) => {
        expect((await recordRun(inputs)).status).toBe('loaded');
      }),
      { ...PROPERTY_OPTIONS, examples: [[[]]] }
    );
  });

  it('accepts a run that the watch ends at 48 hours', async () => {
    simulation.phone.services.watchLink.setConnection('unreachable');
    await simulation.sendToWatch({ type: 'start' });

    const outputs = await simulator.sendInputs([{ type: 'advance', t: 49 * 3600 }]);
    const { json } = outputs.find(({ transport }) => transport === 'file');

    expect(decodeMessage(json).value.payload.summary.durationS).toBe(172_800);
  });
});
