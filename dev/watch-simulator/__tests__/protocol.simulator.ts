import { spawnSync } from 'node:child_process';

import { PACKAGE_ARGUMENTS } from '../../simulator-bridge/simulatorProcess';

const START_LINE =
  '{"t":1,"type":"start","window":{"metric":"hr","mode":"range","low":140,"high":155}}';

function runSimulator(...lines) {
  return spawnSync('swift', ['run', '--skip-build', ...PACKAGE_ARGUMENTS, 'watch-simulator'], {
    input: lines.join('\n'),
    encoding: 'utf8',
  });
}

function parseOutputs(stdout, type) {
  const lines = stdout.trim().split('\n');
  return lines.map((line) => JSON.parse(line)).filter((output) => output.type === type);
}

describe('valid input', () => {
  it('exits with status 0', () => {
    expect(runSimulator(START_LINE).status).toBe(0);
  });

  it('writes the tick of each second after the inputs of that second', () => {
    const { stdout } = runSimulator(
      START_LINE,
      '{"t":2,"type":"heartRate","bpm":135}',
      '{"t":2,"type":"end"}'
    );

    expect(parseOutputs(stdout, 'tick')).toMatchObject([
      { t: 1, cueState: null, displayedValue: null, statusLabel: 'No heart rate' },
      { t: 2, cueState: 'tooLow', displayedValue: 135, statusLabel: 'Speed up' },
    ]);
  });
});

describe('an invalid line', () => {
  it.each([
    ['{"t":2,', 'Line 2: Invalid JSON'],
    ['{"t":2,"type":"sprint"}', 'Line 2: Invalid type'],
    ['{"type":"pause"}', 'Line 2: Missing t'],
    ['{"t":0,"type":"pause"}', 'Line 2: Invalid t 0.0'],
    ['{"t":2,"type":"heartRate","bpm":"150"}', 'Line 2: Invalid bpm'],
    ['{"t":2,"type":"setWindow","window":{"metric":"hr","mode":"max"}}', 'Line 2: Invalid window'],
  ])('%s exits with status 1 and "%s"', (line, message) => {
    expect(runSimulator(START_LINE, line)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(message),
    });
  });

  it('has a line number that counts blank lines', () => {
    expect(runSimulator(START_LINE, '', '{').stderr).toContain('Line 3:');
  });

  it('stops the simulator before the next line', () => {
    const { stdout } = runSimulator(START_LINE, '{', '{"t":2,"type":"end"}');

    expect(parseOutputs(stdout, 'runSummary')).toEqual([]);
  });
});
