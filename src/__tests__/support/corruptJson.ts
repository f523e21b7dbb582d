import * as fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key],
    ...listPaths(value[key], [...path, key]),
  ]);
}

/** Generates the JSON of `original` with one field, at any depth, replaced by any value. */
export function generateMutatedJson(original) {
  return fc.tuple(fc.constantFrom(...listPaths(original)), fc.jsonValue()).map(([path, value]) => {
    const copy = JSON.parse(JSON.stringify(original));
    path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
    return JSON.stringify(copy);
  });
}

/** Generates text that is never valid: any string, any JSON, or a prefix of `original`'s JSON. */
export function generateInvalidJson(original) {
  const json = JSON.stringify(original);
  const truncatedJson = fc.nat(json.length - 1).map((length) => json.slice(0, length));
  return fc.oneof(fc.string({ unit: 'binary' }), fc.json(), truncatedJson);
}
