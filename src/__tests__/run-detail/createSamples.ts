/** Returns the samples of consecutive stretches, each of which has constant values. */
export function createSamples(...stretches) {
  const samples = { hr: [], paceSecPerKm: [], distanceM: [], state: [], isMoving: [] };
  let distanceM = 0;
  for (const stretch of stretches) {
    const { durationS, hr = 147, paceSecPerKm = 300, state = 'in', isMoving = 1 } = stretch;
    distanceM += stretch.jumpM ?? 0;
    for (let second = 0; second < durationS; second++) {
      if (paceSecPerKm !== null) distanceM += 1000 / paceSecPerKm;
      samples.hr.push(hr);
      samples.paceSecPerKm.push(paceSecPerKm);
      samples.distanceM.push(Math.round(distanceM));
      samples.state.push(state);
      samples.isMoving.push(isMoving);
    }
  }
  return samples;
}
