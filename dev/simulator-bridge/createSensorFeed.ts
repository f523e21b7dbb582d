import { ACTIVE_KCAL_PER_S, getNextHr, INITIAL_HR } from '../synthetic';
import type { SimulatorInput } from './protocol';

const HR_INTERVAL_S = 5;
const METERS_PER_DEGREE_LATITUDE = 111_195;

/** Returns a function that runs north for one second and gives that second's sensor inputs. */
export function createSensorFeed(): (speedMps: number) => SimulatorInput[] {
  let elapsedS = 0;
  let distanceM = 0;
  let hr = INITIAL_HR;

  return (speedMps) => {
    elapsedS++;
    distanceM += speedMps;
    hr = getNextHr(hr, speedMps);
    const latitude = distanceM / METERS_PER_DEGREE_LATITUDE;
    return [
      { type: 'location', latitude, longitude: 0, horizontalAccuracyM: 5, speedMps },
      { type: 'workoutDistance', totalM: distanceM },
      { type: 'activeEnergy', totalKcal: elapsedS * ACTIVE_KCAL_PER_S },
      ...(elapsedS % HR_INTERVAL_S === 1 ? [{ type: 'heartRate', bpm: Math.round(hr) }] : []),
    ];
  };
}
