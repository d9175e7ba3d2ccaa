import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch, type DefaultValues, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { reportStorageFailure } from './reportStorageFailure';
import { showToast } from '../../components/Toast';
import { hasChanges, selectChanges, type FormValues } from '../../domain/formValues';
import { useApp } from '../../hooks/useApp';
import type { FormDraft, FormDraftStore } from '../../state/formDrafts';

interface DraftFormOptions<Values extends FormValues> {
  store: FormDraftStore<Values>;
  resolver: Resolver<Values>;
  /** The values of the untouched form. */
  baseValues: Values;
  /** The version of `baseValues`, when the form edits a resource. */
  updatedAt?: string;
  /** Read at the first render only. */
  restoredDraft: FormDraft<Values> | undefined;
  listScopes: (values: Values) => string[];
}

/** A form that has a stored draft for as long as its values differ from `baseValues`. */
export function useDraftForm<Values extends FormValues>({
  store,
  resolver,
  baseValues,
  updatedAt,
  restoredDraft,
  listScopes,
}: DraftFormOptions<Values>) {
  const { t } = useTranslation();
  const { device } = useApp();
  const navigation = useNavigation();
  const [idempotencyKey, setIdempotencyKey] = useState(
    () => restoredDraft?.idempotencyKey ?? device.generateUuid(),
  );
  const [isRestored, setIsRestored] = useState(hasChanges(restoredDraft?.changes ?? {}));
  const isCompleted = useRef(false);
  const form = useForm<Values>({
    resolver,
    defaultValues: { ...baseValues, ...restoredDraft?.changes } as DefaultValues<Values>,
  });

  function removeDraft(): Promise<void> {
    return store.removeRecord(idempotencyKey).catch(reportStorageFailure);
  }

  /** Never rejects: full storage must not prevent saving to the server. */
  async function storeDraft(): Promise<void> {
    const values = form.getValues();
    const changes = selectChanges(baseValues, values);
    if (isCompleted.current || !hasChanges(changes)) return removeDraft();
    const draft = { idempotencyKey, scopes: listScopes(values), changes, updatedAt };
    return store.saveRecord(idempotencyKey, draft).catch(reportStorageFailure);
  }

  const watchedValues = useWatch({ control: form.control });
  const handleValuesChange = useEffectEvent(() => void storeDraft());
  useEffect(() => handleValuesChange(), [watchedValues, updatedAt]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (store.getState()[idempotencyKey]) {
          showToast({ icon: 'edit-note', message: t('drafts.kept') });
        }
      }),
    [navigation, store, idempotencyKey, t],
  );

  function replaceValues(values: Values) {
    form.reset(values, { keepFieldsRef: true });
  }

  const restorationMessageKey = restoredDraft?.isFromCreationForm
    ? 'drafts.alreadySaved'
    : 'drafts.restored';
  return {
    form,
    idempotencyKey,
    restorationMessage: isRestored ? t(restorationMessageKey) : undefined,
    storeDraft,
    replaceValues,

    /** Removes the draft permanently, after the server has saved it. */
    completeDraft() {
      isCompleted.current = true;
      void removeDraft();
    },

    /** What is typed next is another action, so it gets another idempotency key. */
    discardDraft(untouchedValues: Values) {
      void removeDraft();
      setIdempotencyKey(device.generateUuid());
      setIsRestored(false);
      replaceValues(untouchedValues);
    },
  };
}
