import type { z } from 'zod';

export type ParseResult<Value> =
  { status: 'valid'; value: Value } | { status: 'invalid' | 'newerVersion'; reason: string };

interface VersionedFormat<Value> {
  versionField: 'protocolVersion' | 'schemaVersion';
  version: number;
  schema: z.ZodType<Value>;
}

/** Checks the version first, because the fields of a newer version are unknown. Never throws. */
export function parseVersionedJson<Value>(
  json: string,
  { versionField, version, schema }: VersionedFormat<Value>
): ParseResult<Value> {
  let fields: Record<string, unknown> | null;
  try {
    fields = JSON.parse(json);
  } catch {
    return { status: 'invalid', reason: 'Malformed JSON' };
  }

  const actualVersion = fields?.[versionField];
  if (typeof actualVersion === 'number' && actualVersion > version) {
    const reason = `Unsupported ${versionField} ${actualVersion}; expected at most ${version}`;
    return { status: 'newerVersion', reason };
  }
  if (actualVersion !== version) {
    return { status: 'invalid', reason: `Missing or invalid ${versionField}` };
  }

  const result = schema.safeParse(fields);
  if (result.success) return { status: 'valid', value: result.data };
  const [{ path, message }] = result.error.issues;
  return { status: 'invalid', reason: `${path.join('.')}: ${message}` };
}
