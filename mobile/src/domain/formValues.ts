import { z } from 'zod/v3';

import type { FieldErrorCode } from './models';
import { countCodePoints, normalizeText } from './text';

/** The fields of a form, named as in the API so that a server's field error finds its field. */
export type FormValues = Record<string, string>;

/** Returns the entries of `values` that differ from `baseValues`. */
export function selectChanges<Values extends FormValues>(
  baseValues: Partial<Values>,
  values: Partial<Values>,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (values[name] !== undefined && values[name] !== baseValues[name]) {
      changes[name] = values[name];
    }
  }
  return changes;
}

/** Returns the entries of `values` that differ from at least one of `snapshots`. */
export function selectChangesSince<Values extends FormValues>(
  snapshots: Partial<Values>[],
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const snapshot of snapshots) Object.assign(changes, selectChanges(snapshot, values));
  return changes;
}

export function hasChanges(changes: Partial<FormValues>): boolean {
  return Object.keys(changes).length > 0;
}

/** Normalizes text and checks its length. Issue messages are the server's field error codes. */
export function buildTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .transform(normalizeText)
    .refine((text) => countCodePoints(text) >= minLength, 'too_short' satisfies FieldErrorCode)
    .refine((text) => countCodePoints(text) <= maxLength, 'too_long' satisfies FieldErrorCode);
}
