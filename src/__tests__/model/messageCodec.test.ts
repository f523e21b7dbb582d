import * as fc from 'fast-check';

import { decodeMessage, encodeMessage } from '@/shared/model';

import messages from '../../../watch/fixtures/messages.json';
import { generateInvalidJson, generateMutatedJson, PROPERTY_OPTIONS } from '../support/corruptJson';

const validMessage = fc.constantFrom(...messages.valid.map(({ message }) => message));
const run = messages.valid.find(({ name }) => name === 'runSaved with every field').message.payload;

function encodeRunWithSamples(columns) {
  const samples = { ...run.recording.samples, ...columns };
  return encodeMessage('runSaved', { ...run, recording: { ...run.recording, samples } });
}

function createColumns(sampleCount) {
  const values = Array(sampleCount).fill(1);
  const state = Array(sampleCount).fill('in');
  return { hr: values, paceSecPerKm: values, distanceM: values, isMoving: values, state };
}

describe('shared fixtures', () => {
  it.each(messages.valid)('accepts $name', ({ message }) => {
    expect(decodeMessage(JSON.stringify(message)).status).toBe('valid');
  });

  it.each(messages.invalid)('rejects $name', ({ message }) => {
    expect(decodeMessage(JSON.stringify(message)).status).toBe('invalid');
  });

  it.each(messages.newerVersion)('reports a newer version with $name', ({ message }) => {
    expect(decodeMessage(JSON.stringify(message))).toEqual({
      status: 'newerVersion',
      reason: 'Unsupported protocolVersion 2; expected at most 1',
    });
  });
});

describe('decodeMessage', () => {
  it('returns every field of an encoded run', () => {
    expect(decodeMessage(encodeMessage('runSaved', run)).value.payload).toEqual(run);
  });

  it('drops unknown fields', () => {
    const json = encodeMessage('status', { phase: 'idle', batteryLevel: 0.5 });

    expect(decodeMessage(json).value.payload).toEqual({ phase: 'idle' });
  });

  it.each([
    ['hr', [140, 140, 140, -1]],
    ['hr', [140, 140, 140, 140.5]],
    ['hr', null],
    ['paceSecPerKm', [300, 300, 300, '300']],
    ['distanceM', [0, 3, 6, null]],
    ['state', ['in', 'in', 'in', 'outside']],
    ['isMoving', [0, 1, 1, 2]],
  ])('names the column %s when it is %j', (columnName, column) => {
    expect(decodeMessage(encodeRunWithSamples({ [columnName]: column }))).toEqual({
      status: 'invalid',
      reason: expect.stringContaining(`payload.recording.samples.${columnName}: Expected`),
    });
  });

  it('accepts a run of 48 hours', () => {
    expect(decodeMessage(encodeRunWithSamples(createColumns(172_800))).status).toBe('valid');
  });

  it('rejects a run over 48 hours', () => {
    expect(decodeMessage(encodeRunWithSamples(createColumns(172_801))).status).toBe('invalid');
  });

  it('rejects a message over 16 MB of UTF-8', () => {
    expect(decodeMessage('é'.repeat(8_388_609))).toEqual({
      status: 'invalid',
      reason: 'Message of 16777218 bytes; expected at most 16777216',
    });
  });

  it('rejects deeply nested JSON', () => {
    expect(decodeMessage('['.repeat(100_000) + ']'.repeat(100_000)).status).toBe('invalid');
  });
});

describe('decodeMessage properties', () => {
  it('gives a reason for any malformed or truncated message', () => {
    fc.assert(
      fc.property(validMessage.chain(generateInvalidJson), (json) => {
        expect(decodeMessage(json)).toEqual({
          status: 'invalid',
          reason: expect.stringMatching(/^(Malformed JSON|Missing or invalid protocolVersion)$/),
        });
      }),
      PROPERTY_OPTIONS
    );
  });

  it('does not throw for any value of any field', () => {
    fc.assert(
      fc.property(validMessage.chain(generateMutatedJson), (json) => {
        expect(() => decodeMessage(json)).not.toThrow();
      }),
      { ...PROPERTY_OPTIONS, numRuns: 2000 }
    );
  });

  it('reports any newer version, whatever its payload', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2 }), fc.jsonValue(), (protocolVersion, payload) => {
        const json = JSON.stringify({ protocolVersion, payload });
        expect(decodeMessage(json).status).toBe('newerVersion');
      }),
      PROPERTY_OPTIONS
    );
  });
});
