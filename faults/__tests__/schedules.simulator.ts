import { startSimulator } from '../../dev/simulator-bridge/simulatorProcess';
import { findViolation } from '../findViolation';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);

let simulator;
beforeAll(() => {
  simulator = startSimulator();
});
afterAll(() => simulator.stop());

it.each(SEEDS)('finds no violation in the schedule of seed %d', async (seed) => {
  expect(await findViolation(simulator, seed)).toBeNull();
});
