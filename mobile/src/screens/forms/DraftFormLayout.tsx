import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { space } from '../../theme';
import { OfflineBanner } from '../common/OfflineBanner';
import { RequestErrorNotice } from '../common/RequestErrorNotice';

interface DraftFormLayoutProps {
  /** The result of `useCreationForm` or `useEditForm`. */
  controller: {
    restorationMessage: string | undefined;
    isSaving: boolean;
    saveError: unknown;
    discardDraft: () => void;
    submitForm: () => void;
  };
  saveLabel: string;
  /** Replaces `controller.submitForm` as the action of the Save button. */
  onSave?: () => void;
  isSaveDisabled?: boolean;
  /** Shown above the Save button, in place of the general notice for `saveError`. */
  notice?: ReactNode;
  children: ReactNode;
}

export function DraftFormLayout({
  controller: { restorationMessage, isSaving, saveError, discardDraft, submitForm },
  saveLabel,
  onSave = submitForm,
  isSaveDisabled = false,
  notice,
  children,
}: DraftFormLayoutProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorNotice = isOnline && saveError !== undefined && (
    <RequestErrorNotice title={t('common.saveFailed')} error={saveError} onRetry={onSave} />
  );
  const footer = (
    <>
      {notice || errorNotice}
      <Button
        label={saveLabel}
        isBusy={isSaving}
        disabled={!isOnline || isSaveDisabled}
        onPress={onSave}
      />
    </>
  );
  return (
    <>
      <OfflineBanner message={t('drafts.offline')} />
      <FormLayout footer={footer}>
        <View collapsable={false} style={[styles.fields, isSaving && styles.lockedFields]}>
          {restorationMessage !== undefined && (
            <Notice
              tone="info"
              icon="edit-note"
              title={restorationMessage}
              action={{ label: t('drafts.discard'), onPress: discardDraft }}
            />
          )}
          {children}
        </View>
      </FormLayout>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  // A change made during the request would be lost when the saved form closes.
  lockedFields: { pointerEvents: 'none' },
});
