import { isDeepStrictEqual } from 'node:util';

/** Ignores prototypes and undefined fields, which the wire format does not keep. */
export function areEqualAsJson(first: unknown, second: unknown): boolean {
  const [firstCopy, secondCopy] = JSON.parse(JSON.stringify([first, second]));
  return isDeepStrictEqual(firstCopy, secondCopy);
}
