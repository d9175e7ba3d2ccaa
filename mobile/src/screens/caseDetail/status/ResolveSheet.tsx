import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { UnsentResolutionCard } from './UnsentResolutionCard';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import type { CaseDetail, StatusChange } from '../../../domain/models';
import { countExcessCharacters } from '../../../domain/noteLimits';
import { normalizeText } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useResolutionDraft } from '../../../hooks/useResolutionDraft';
import { useStatusChange } from '../../../hooks/useStatusChange';
import { statusAppearances } from '../../common/caseAppearance';
import { NoteTemplateChips } from '../../notes/NoteTemplateChips';
import { CaseWriteErrorNotice } from '../CaseWriteErrorNotice';
import { useFailureToast } from '../useFailureToast';

interface ResolveSheetProps {
  caseDetail: CaseDetail;
  isVisible: boolean;
  onOpen: () => void;
  onClose: () => void;
}

/** While the sheet is dismissed, a failed request or an unusable draft is shown inline. */
export function ResolveSheet({ caseDetail, isVisible, onOpen, onClose }: ResolveSheetProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const draft = useResolutionDraft(caseDetail);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const reportFailureIfUnfocused = useFailureToast(caseDetail, 'status');
  const statusChange = useStatusChange(caseDetail, completeResolution, reportFailureIfUnfocused);
  const noteSave = useAction(() =>
    draft.sendAsNote().then(closeSheet, () => setHasStorageFailed(true)),
  );

  const note = normalizeText(draft.text);
  // A live update can report the user's own change before its response arrives.
  const isAwaitingResponse = statusChange.isRunning || statusChange.isUnconfirmed;
  const canResolve = isAwaitingResponse || caseDetail.allowed_statuses.includes('resolved');
  const isUnavailable = isVisible && !canResolve;
  const isNoteRequired = caseDetail.resolution_note_required || isUnavailable;
  const excessCount = countExcessCharacters(note);
  const lengthError = excessCount > 0 ? t('notes.tooLong', { count: excessCount }) : undefined;
  const isNoteMissing = isNoteRequired && note === '';

  function changeText(text: string) {
    setHasStorageFailed(false);
    draft.setText(text).catch(() => setHasStorageFailed(true));
  }

  function applyTemplate(body: string) {
    if (!statusChange.isRunning) changeText(`${draft.text.trimEnd()} ${body}`.trimStart());
  }

  function closeSheet() {
    setIsSubmitted(false);
    statusChange.clearError();
    onClose();
  }

  function completeResolution({ note: savedNote = '' }: StatusChange) {
    // Text that was edited after a lost response has not been sent.
    if (note === savedNote) changeText('');
    closeSheet();
  }

  function submitSheet() {
    setIsSubmitted(true);
    if (isNoteMissing || lengthError) inputRef.current?.focus();
    else if (isUnavailable) noteSave.startAction();
    else statusChange.changeStatus('resolved', note || undefined);
  }

  const errorNotice = (
    <CaseWriteErrorNotice
      caseId={caseDetail.id}
      title={t('caseDetail.statusFailed')}
      action={{ ...statusChange, retryAction: submitSheet }}
    />
  );
  return (
    <>
      {!isVisible && errorNotice}
      {!isVisible && !canResolve && (
        <UnsentResolutionCard caseDetail={caseDetail} onEdit={onOpen} />
      )}
      <ConfirmationSheet
        {...statusAppearances.resolved}
        isVisible={isVisible}
        title={t('caseDetail.resolution.title')}
        subtitle={t('caseDetail.resolution.subtitle')}
        confirmLabel={t(
          isUnavailable ? 'caseDetail.resolution.saveAsNote' : 'caseDetail.statusActions.resolve',
        )}
        isBusy={statusChange.isRunning}
        onConfirm={submitSheet}
        onClose={closeSheet}
      >
        {isUnavailable && <Notice tone="warning" title={t('caseDetail.resolution.unavailable')} />}
        {hasStorageFailed && <Notice tone="error" title={t('common.storageFailed')} />}
        {errorNotice}
        <TextField
          ref={inputRef}
          multiline
          label={t('caseDetail.resolution.label')}
          placeholder={t('caseDetail.resolution.placeholder')}
          isOptional={!isNoteRequired}
          readOnly={statusChange.isRunning}
          value={draft.text}
          onChangeText={changeText}
          error={isSubmitted && isNoteMissing ? t('caseDetail.resolution.required') : lengthError}
        />
        <NoteTemplateChips usage="resolution" onSelect={applyTemplate} />
      </ConfirmationSheet>
    </>
  );
}
