import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);
export const timestampSchema = z.iso.datetime();
export const countSchema = z.int().nonnegative();
export const quantitySchema = z.number().nonnegative();

/** The watch's JSON decoder rejects a whole message that has half of a surrogate pair. */
export function removeLoneSurrogates(text: string): string {
  return Array.from(text)
    .filter((codePoint) => !/^[\uD800-\uDFFF]$/.test(codePoint))
    .join('');
}

/** The limit is in UTF-16 code units, of which one of MAX_NAME_LENGTH characters can take many. */
export const nameSchema = z
  .string()
  .min(1)
  .max(1000)
  .refine((name) => removeLoneSurrogates(name) === name, 'Expected no lone surrogate');

export const unitsSchema = z.enum(['km', 'mi']);
export type Units = z.infer<typeof unitsSchema>;

export const runEnvironmentSchema = z.enum(['outdoor', 'indoor']);
export type RunEnvironment = z.infer<typeof runEnvironmentSchema>;
