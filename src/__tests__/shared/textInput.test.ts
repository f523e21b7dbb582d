import * as fc from 'fast-check';

import { normalizeName, parseInteger } from '@/shared/format';
import { nameSchema } from '@/shared/model';

describe('parseInteger', () => {
  const limits = { min: 10, max: 100 };

  it.each(['40', ' 40', '40\u00a0', '040', '４０', '٤٠', '۴۰', '४०'])('reads %j as 40', (text) => {
    expect(parseInteger(text, limits)).toBe(40);
  });

  it.each(['', '40.5', '40,5', '9', '101', 'abc', '-40', '4e1', '4 0'])('rejects %j', (text) => {
    expect(parseInteger(text, limits)).toBeNull();
  });
});

describe('normalizeName', () => {
  it('returns the default name for blank text', () => {
    expect(normalizeName(' \n', '140–155 bpm')).toBe('140–155 bpm');
  });

  it('collapses whitespace', () => {
    expect(normalizeName('  Easy \n run ', 'Default')).toBe('Easy run');
  });

  it('removes half of a surrogate pair', () => {
    expect(normalizeName('Hills 🏃\udfc3 \ud83c', 'Default')).toBe('Hills 🏃');
  });

  it('keeps markup as text', () => {
    expect(normalizeName('<b>"5k"</b> & =1', 'Default')).toBe('<b>"5k"</b> & =1');
  });

  it.each(['a', 'e\u0301', '🏃🏽‍♀️', '🇦🇺'])('limits 200 of %s to 40 whole characters', (character) => {
    expect(normalizeName(character.repeat(200), 'Default')).toBe(character.repeat(40));
  });

  it('returns a storable name for any repeated text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const name = normalizeName(`${text}\u0301`.repeat(2000), 'Default');

        expect(nameSchema.safeParse(name).success).toBe(true);
      }),
      { seed: 1 }
    );
  });
});
