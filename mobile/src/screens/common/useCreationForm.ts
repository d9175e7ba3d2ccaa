import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Resolver } from 'react-hook-form';

import { reportStorageFailure } from './reportStorageFailure';
import { useDraftForm } from './useDraftForm';
import { useFormSubmission } from './useFormSubmission';
import { showToast } from '../../components/Toast';
import type { FormValues } from '../../domain/formValues';
import { useApp } from '../../hooks/useApp';
import {
  rebaseChanges,
  type FormAdapter,
  type VersionedResource,
} from '../../hooks/useFormAdapters';
import { CrmError } from '../../services/api/CrmError';
import { findFormDraft } from '../../state/formDrafts';

interface CreationFormOptions<Resource, Values extends FormValues> {
  adapter: FormAdapter<Resource, Values>;
  resolver: Resolver<Values>;
  baseValues: Values;
  /** The form restores a draft that shares a scope with `baseValues`. */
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
  listScopes,
  successMessage,
  onCreated,
  openEditForm,
}: CreationFormOptions<Resource, Values>) {
  const { device } = useApp();
  const navigation = useNavigation();
  const store = adapter.drafts;
  const [restoredDraft] = useState(() => findFormDraft(store, listScopes(baseValues)));
  const draft = useDraftForm({ store, resolver, baseValues, restoredDraft, listScopes });

  async function continueAsEdit(resourceId: string, values: Values) {
    const resource = await adapter.fetchResource(resourceId);
    const editDraft = {
      idempotencyKey: device.generateUuid(),
      scopes: [resourceId],
      changes: rebaseChanges(adapter, resource, values),
      updatedAt: resource.updated_at,
      isFromCreationForm: true,
    };
    await store.saveRecord(editDraft.idempotencyKey, editDraft).catch(reportStorageFailure);
    const isFormFocused = navigation.isFocused();
    draft.completeDraft();
    onCreated(resourceId);
    if (isFormFocused) openEditForm(resourceId);
  }

  const submission = useFormSubmission(draft.form, async (values) => {
    // The key must outlive the app if it is killed while the request is in flight.
    await draft.storeDraft();
    try {
      const resource = await adapter.createResource(values, draft.idempotencyKey);
      draft.completeDraft();
      onCreated(resource.id);
      showToast({ message: successMessage });
    } catch (error) {
      const resourceId = getReusedResourceId(error);
      if (!resourceId) throw error;
      await continueAsEdit(resourceId, values);
    }
  });

  return {
    ...submission,
    form: draft.form,
    restorationMessage: draft.restorationMessage,
    discardDraft: () => {
      submission.clearSaveError();
      draft.discardDraft(baseValues);
    },
  };
}
