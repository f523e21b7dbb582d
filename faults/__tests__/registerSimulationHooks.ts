import { startSimulator } from '../../dev/simulator-bridge/simulatorProcess';
import { createSimulation } from '../createSimulation';

/** Starts one simulator for the file, and calls `onCreate` with a new simulation before each test. */
export function registerSimulationHooks(onCreate) {
  let simulator;
  let simulation;

  beforeAll(() => {
    simulator = startSimulator();
  });
  afterAll(() => simulator.stop());
  beforeEach(async () => {
    simulation = await createSimulation(simulator, 1);
    onCreate({ simulator, simulation });
  });
  afterEach(() => simulation.stop());
}
