import { z } from 'zod/v3';

import { parseJson } from '../../domain/parseJson';

/**
 * Describes a stored value. To change one incompatibly, append a migration: the format's version
 * is one more than the number of its migrations.
 */
export interface StorageFormat<Value> {
  schema: z.ZodType<Value>;
  /** The function at index N converts a value of version N + 1 to the next version. */
  migrations: readonly ((value: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.number().int().positive(), value: z.unknown() });

export function encodeValue<Value>(format: StorageFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.migrations.length + 1, value });
}

/** Returns undefined when `text` is absent, damaged or written by a later release. */
export function decodeValue<Value>(
  format: StorageFormat<Value>,
  text: string | null,
): Value | undefined {
  const envelope = envelopeSchema.safeParse(parseJson(text ?? '')).data;
  if (!envelope || envelope.version > format.migrations.length + 1) return undefined;
  let { value } = envelope;
  for (const migrateValue of format.migrations.slice(envelope.version - 1)) {
    value = migrateValue(value);
  }
  return format.schema.safeParse(value).data;
}
