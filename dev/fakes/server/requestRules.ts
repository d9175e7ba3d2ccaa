import type { RequestContext } from './fakeDatabase';
import type { FieldErrorCode } from '../../../mobile/src/domain/models';
import { countCodePoints } from '../../../mobile/src/domain/text';
import { CrmError } from '../../../mobile/src/services/api/CrmError';

const pageSize = 30;

export function requireFound<Row>(row: Row | undefined, resourceName: string): Row {
  if (row === undefined) throw new CrmError('not_found', `${resourceName} not found`);
  return row;
}

export function requireManager({ user }: RequestContext): void {
  if (user.role !== 'manager')
    throw new CrmError('forbidden', `role must be manager, got ${user.role}`);
}

export function checkLength(
  text: string,
  minLength: number,
  maxLength: number,
): FieldErrorCode | undefined {
  const length = countCodePoints(text);
  if (length > maxLength) return 'too_long';
  if (length >= minLength) return undefined;
  return length === 0 ? 'required' : 'too_short';
}

/** Throws one `validation_failed` that names every field with an error code. */
export function requireValidFields(codesByField: Record<string, FieldErrorCode | undefined>): void {
  const fields: Record<string, FieldErrorCode> = {};
  for (const [field, code] of Object.entries(codesByField)) {
    if (code) fields[field] = code;
  }
  if (Object.keys(fields).length > 0) {
    throw new CrmError('validation_failed', `invalid fields: ${JSON.stringify(fields)}`, {
      fields,
    });
  }
}

export function requireCurrentVersion(row: { updated_at: string }, updatedAt: string): void {
  if (updatedAt !== row.updated_at) {
    throw new CrmError('stale_update', `updated_at must be ${row.updated_at}, got ${updatedAt}`);
  }
}

/** Returns the current time, or the millisecond after `updatedAt` if that is later. */
export function advanceTimestamp(updatedAt: string): string {
  return new Date(Math.max(Date.now(), Date.parse(updatedAt) + 1)).toISOString();
}

/** Runs `write` unless `idempotencyKey` has succeeded before, and returns the resource's id. */
export function writeOnce(
  { database, user }: RequestContext,
  idempotencyKey: string,
  requestValues: unknown[],
  write: () => string,
): string {
  const scopedKey = `${user.id}/${idempotencyKey}`;
  const request = JSON.stringify(requestValues);
  const record = database.idempotencyRecords.get(scopedKey) ?? { request, resourceId: write() };
  if (record.request !== request) {
    throw new CrmError(
      'idempotency_key_reused',
      `key ${idempotencyKey} belongs to another request`,
      { resource_id: record.resourceId },
    );
  }
  database.idempotencyRecords.set(scopedKey, record);
  return record.resourceId;
}

/** Returns one page of `rows` in descending order of their sort key, which is also the cursor. */
export function selectPage<Row>(rows: Row[], getSortKey: (row: Row) => string, cursor?: string) {
  const remainingRows = rows
    .filter((row) => !cursor || getSortKey(row) < cursor)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
  const items = remainingRows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return {
    items,
    next_cursor: lastItem && remainingRows.length > pageSize ? getSortKey(lastItem) : null,
  };
}
