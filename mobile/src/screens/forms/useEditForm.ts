import { useState } from 'react';
import type { Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDraftForm } from './useDraftForm';
import { useFormExit } from './useFormExit';
import { useFormSubmission } from './useFormSubmission';
import { showToast } from '../../components/Toast';
import { hasChanges, selectChanges, type FormValues } from '../../domain/formValues';
import { useAction } from '../../hooks/useAction';
import {
  rebaseChanges,
  type FormAdapter,
  type VersionedResource,
} from '../../hooks/useFormAdapters';
import { useResourceUpdate } from '../../hooks/useResourceUpdate';
import { findFormDraft } from '../../state/formDrafts';

interface EditFormOptions<Resource, Values extends FormValues> {
  adapter: FormAdapter<Resource, Values>;
  /** The form adopts a later value only when the user reloads or discards the draft. */
  resource: Resource;
  buildResolver: (base: Resource) => Resolver<Values>;
}

/** A form that edits `base`, a snapshot of the resource, and closes when it is saved. */
export function useEditForm<Resource extends VersionedResource, Values extends FormValues>({
  adapter,
  resource,
  buildResolver,
}: EditFormOptions<Resource, Values>) {
  const { t } = useTranslation();
  const { closeForm } = useFormExit();
  const updateResource = useResourceUpdate(adapter);
  const [restoredDraft] = useState(() => {
    const stored = findFormDraft(adapter.drafts, [resource.id]);
    return stored && { ...stored, changes: rebaseChanges(adapter, resource, stored.changes) };
  });
  const [base, setBase] = useState<Resource>(() =>
    restoredDraft?.updatedAt && hasChanges(restoredDraft.changes)
      ? { ...resource, updated_at: restoredDraft.updatedAt }
      : resource,
  );
  const baseValues = adapter.getFormValues(base);
  const draft = useDraftForm({
    store: adapter.drafts,
    resolver: buildResolver(base),
    baseValues,
    updatedAt: base.updated_at,
    caseNumber: adapter.getCaseNumber?.(resource),
    restoredDraft,
    listScopes: () => [resource.id],
  });

  const submission = useFormSubmission(draft.form, async (values) => {
    await updateResource(base, values);
    draft.completeDraft();
    closeForm();
    showToast({ message: t('drafts.changesSaved') });
  });

  const reload = useAction(async () => {
    const latest = await adapter.fetchResource(resource.id);
    const changes = selectChanges(baseValues, draft.form.getValues());
    setBase(latest);
    draft.replaceValues({
      ...adapter.getFormValues(latest),
      ...rebaseChanges(adapter, latest, changes),
    });
    submission.clearSaveError();
    showToast({ icon: 'refresh', message: t('drafts.reloaded') });
  });

  return {
    ...submission,
    form: draft.form,
    restorationMessage: draft.restorationMessage,
    base,
    reload,
    discardDraft: () => {
      submission.clearSaveError();
      setBase(resource);
      draft.discardDraft(adapter.getFormValues(resource));
    },
  };
}
