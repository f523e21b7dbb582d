import { formatSensitivity } from '@/features/settings/lib/formatSensitivity';

import fixtures from '../../../watch/fixtures/hysteresis.json';

it.each(fixtures)('states the thresholds that the watch applies for $sensitivity', (fixture) => {
  const { sensitivity, hrHoldS, marginBpm, paceHoldS, marginSecPerKm } = fixture;

  const numbers = formatSensitivity(sensitivity, 'km').match(/\d+/g).map(Number);

  expect(numbers).toEqual([hrHoldS, marginBpm, paceHoldS, marginSecPerKm]);
});
