import { useRef } from 'react';

import type { FormAdapter, VersionedResource } from './useFormAdapters';
import { hasChanges, selectChanges, type FormValues } from '../domain/formValues';
import { getErrorCode, type CrmErrorCode } from '../services/api/CrmError';

const conflictCodes: CrmErrorCode[] = ['stale_update', 'case_closed'];

/**
 * Returns a function that sends the `values` that differ from `base`. A PATCH has no idempotency
 * key, so after a lost response its repetition conflicts with the user's own write. The function
 * compares the current resource with what it sent, and rejects only for a colleague's change.
 */
export function useResourceUpdate<Resource extends VersionedResource, Values extends FormValues>(
  adapter: FormAdapter<Resource, Values>,
) {
  const submissions = useRef<Values[]>([]);

  function isSavedIn(resource: Resource, values: Partial<Values>): boolean {
    return !hasChanges(adapter.selectUnsavedChanges(resource, values));
  }

  return async function updateResource(base: Resource, values: Values): Promise<void> {
    const changes = selectChanges<Values>(adapter.getFormValues(base), values);
    if (!hasChanges(changes) && submissions.current.length === 0) return;
    submissions.current.push(values);
    try {
      await adapter.updateResource(base, changes);
    } catch (error) {
      if (!conflictCodes.includes(getErrorCode(error))) throw error;
      const latest = await adapter.fetchResource(base.id);
      const isOwnWrite = submissions.current.some((submission) => isSavedIn(latest, submission));
      if (isOwnWrite && !isSavedIn(latest, values)) {
        await adapter.updateResource(latest, adapter.selectUnsavedChanges(latest, values));
      } else if (!isSavedIn(latest, changes)) {
        throw error;
      }
    }
  };
}
