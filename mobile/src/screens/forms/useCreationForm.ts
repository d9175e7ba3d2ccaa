import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Resolver } from 'react-hook-form';

import { useDraftForm } from './useDraftForm';
import { useFormSubmission } from './useFormSubmission';
import { showToast } from '../../components/Toast';
import { selectChangesSince, type FormValues } from '../../domain/formValues';
import { useApp } from '../../hooks/useApp';
import {
  rebaseChanges,
  type FormAdapter,
  type VersionedResource,
} from '../../hooks/useFormAdapters';
import { CrmError } from '../../services/api/CrmError';
import { findFormDraft } from '../../state/formDrafts';
import { reportStorageFailure } from '../common/reportStorageFailure';

interface CreationFormOptions<Resource, Values extends FormValues> {
  adapter: FormAdapter<Resource, Values>;
  resolver: Resolver<Values>;
  baseValues: Values;
  /** The field that identifies the customer. Another value in it means another resource. */
  identityField: keyof Values;
  /** Selects the draft to restore. By default it is one that shares a scope with `baseValues`. */
  draftKey: string | undefined;
  listScopes: (values: Values) => string[];
  successMessage: string;
  onCreated: (resourceId: string) => void;
  /** Called after `onCreated` when an earlier attempt created the resource with other values. */
  openEditForm: (resourceId: string) => void;
}

function getReusedResourceId(error: unknown): string | undefined {
  const isKeyReused = error instanceof CrmError && error.code === 'idempotency_key_reused';
  return isKeyReused ? error.details.resource_id : undefined;
}

/** A form that creates its resource once, however often it is submitted or restored. */
export function useCreationForm<Resource extends VersionedResource, Values extends FormValues>({
  adapter,
  resolver,
  baseValues,
  identityField,
  draftKey,
  listScopes,
  successMessage,
  onCreated,
  openEditForm,
}: CreationFormOptions<Resource, Values>) {
  const { device } = useApp();
  const navigation = useNavigation();
  const store = adapter.drafts;
  const [restoredDraft] = useState(() =>
    draftKey ? store.getState()[draftKey] : findFormDraft(store, listScopes(baseValues)),
  );
  const draft = useDraftForm({
    store,
    resolver,
    baseValues,
    restoredDraft,
    listScopes,
    hasContent: (changes) => Object.keys(changes).some((name) => name !== identityField),
  });

  async function continueAsEdit(resourceId: string, changes: Partial<Values>) {
    const resource = await adapter.fetchResource(resourceId);
    const editDraft = {
      idempotencyKey: device.generateUuid(),
      scopes: [resourceId],
      changes: rebaseChanges(adapter, resource, changes),
      // A new resource's `updated_at` equals `created_at`, so any later change is a conflict.
      updatedAt: resource.created_at,
      caseNumber: adapter.getCaseNumber?.(resource),
      isFromCreationForm: true,
    };
    await store.saveRecord(editDraft.idempotencyKey, editDraft).catch(reportStorageFailure);
    const isFormFocused = navigation.isFocused();
    draft.completeDraft();
    onCreated(resourceId);
    if (isFormFocused) openEditForm(resourceId);
  }

  const submission = useFormSubmission(draft.form, async (values) => {
    const identity = values[identityField];
    // With the draft's key alone, a request for another customer would edit the first one's resource.
    const idempotencyKey = `${draft.idempotencyKey}/${identity}`;
    // The key must outlive the app if it is killed while the request is in flight.
    const submissions = await draft.storeSubmission(values);
    try {
      const resource = await adapter.createResource(values, idempotencyKey);
      draft.completeDraft();
      onCreated(resource.id);
      showToast({ message: successMessage });
    } catch (error) {
      const resourceId = getReusedResourceId(error);
      if (!resourceId) throw error;
      const submissionsWithKey = submissions.filter((other) => other[identityField] === identity);
      await continueAsEdit(resourceId, selectChangesSince(submissionsWithKey, values));
    }
  });

  return {
    ...submission,
    form: draft.form,
    restorationMessage: draft.restorationMessage,
    restoreDraftInScope: (scope: string) => {
      const storedDraft = findFormDraft(store, [scope]);
      if (storedDraft) draft.restoreDraft(storedDraft);
    },
    discardDraft: () => {
      submission.clearSaveError();
      draft.discardDraft(baseValues);
    },
  };
}
