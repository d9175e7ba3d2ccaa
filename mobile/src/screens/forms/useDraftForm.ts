import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch, type DefaultValues, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/Toast';
import { hasChanges, selectChanges, type FormValues } from '../../domain/formValues';
import { useApp } from '../../hooks/useApp';
import type { FormDraft, FormDraftStore } from '../../state/formDrafts';
import { reportStorageFailure } from '../common/reportStorageFailure';

interface DraftFormOptions<Values extends FormValues> {
  store: FormDraftStore<Values>;
  resolver: Resolver<Values>;
  /** The values of the untouched form. */
  baseValues: Values;
  /** The version of `baseValues`, when the form edits a resource. */
  updatedAt?: string;
  caseNumber?: string;
  /** Read at the first render only. */
  restoredDraft: FormDraft<Values> | undefined;
  listScopes: (values: Values) => string[];
  /** Whether `changes` need a draft. By default any change does. */
  hasContent?: (changes: Partial<Values>) => boolean;
}

/** A form that has a stored draft for as long as its values differ from `baseValues`. */
export function useDraftForm<Values extends FormValues>({
  store,
  resolver,
  baseValues,
  updatedAt,
  caseNumber,
  restoredDraft,
  listScopes,
  hasContent = hasChanges,
}: DraftFormOptions<Values>) {
  const { t } = useTranslation();
  const { device } = useApp();
  const navigation = useNavigation();
  const [idempotencyKey, setIdempotencyKey] = useState(
    () => restoredDraft?.idempotencyKey ?? device.generateUuid(),
  );
  const [isRestored, setIsRestored] = useState(hasChanges(restoredDraft?.changes ?? {}));
  const isCompleted = useRef(false);
  const submissions = useRef(restoredDraft?.submissions ?? []);
  const form = useForm<Values>({
    resolver,
    defaultValues: { ...baseValues, ...restoredDraft?.changes } as DefaultValues<Values>,
  });

  function removeDraft(): Promise<void> {
    return store.removeRecord(idempotencyKey).catch(reportStorageFailure);
  }

  /** Never rejects: full storage must not prevent saving to the server. */
  async function storeDraft(): Promise<void> {
    if (isCompleted.current) return;
    const values = form.getValues();
    const changes = selectChanges<Values>(baseValues, values);
    if (!hasContent(changes)) return removeDraft();
    const draft = {
      idempotencyKey,
      scopes: listScopes(values),
      changes,
      updatedAt,
      caseNumber,
      submissions: submissions.current,
    };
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
    replaceValues,

    /** Stores the draft with `values` as a submission, and returns all of its submissions. */
    async storeSubmission(values: Values): Promise<Partial<Values>[]> {
      const otherSubmissions = submissions.current.filter((submission) =>
        hasChanges(selectChanges(submission, values)),
      );
      submissions.current = [...otherSubmissions, values];
      await storeDraft();
      return submissions.current;
    },

    /**
     * Removes the draft after the server has saved it. If the form was reopened during the request,
     * the draft may have later changes, and then it stays.
     */
    completeDraft() {
      isCompleted.current = true;
      const storedValues = { ...baseValues, ...store.getState()[idempotencyKey]?.changes };
      if (!hasChanges(selectChanges(form.getValues(), storedValues))) void removeDraft();
    },

    /** Replaces the form's own draft with `otherDraft`, including its idempotency key. */
    restoreDraft(otherDraft: FormDraft<Values>) {
      if (otherDraft.idempotencyKey === idempotencyKey) return;
      void removeDraft();
      submissions.current = otherDraft.submissions ?? [];
      setIdempotencyKey(otherDraft.idempotencyKey);
      setIsRestored(true);
      replaceValues({ ...baseValues, ...otherDraft.changes });
    },

    /** What is typed next is another action, so it gets another idempotency key. */
    discardDraft(untouchedValues: Values) {
      void removeDraft();
      submissions.current = [];
      setIdempotencyKey(device.generateUuid());
      setIsRestored(false);
      replaceValues(untouchedValues);
    },
  };
}
