import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { describeFileRefusals } from './describeFileRefusals';
import { countExcessCharacters, isNoteSendable, maxAttachmentCount } from '../../domain/noteLimits';
import { useApp } from '../../hooks/useApp';
import { useNoteDraft } from '../../hooks/useNoteDraft';

/** The state and handlers of the note input. Errors are inline, since the keyboard hides a toast. */
export function useNoteComposer(caseId: string, caseNumber: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useApp();
  const draft = useNoteDraft(caseId, caseNumber);
  const [actionErrors, setActionErrors] = useState<string[]>([]);

  function trackWrite(write: Promise<void>) {
    setActionErrors([]);
    write.catch(() => setActionErrors([t('common.storageFailed')]));
  }

  function requestAttachment(openSource: () => void) {
    const isFull = draft.files.length >= maxAttachmentCount;
    setActionErrors(isFull ? [t('notes.tooManyFiles')] : []);
    if (!isFull) openSource();
  }

  function openCamera() {
    Keyboard.dismiss();
    navigation.navigate('PhotoCapture', { caseId, caseNumber });
  }

  function openFilePicker() {
    device.filePicker
      .pickFiles()
      .then(draft.attachFiles)
      .then((refusals) => setActionErrors(describeFileRefusals(t, refusals)))
      .catch(() => setActionErrors([t('notes.attachFailed')]));
  }

  const excessCount = countExcessCharacters(draft.body);
  const bodyError = excessCount > 0 ? t('notes.tooLong', { count: excessCount }) : undefined;
  // A send that storage refused returns its files to a draft that may have gained others.
  const filesError = draft.files.length > maxAttachmentCount ? t('notes.tooManyFiles') : undefined;
  const errors = new Set([bodyError, filesError, ...actionErrors]);

  return {
    body: draft.body,
    files: draft.files,
    bodyError,
    errors: [...errors].filter((error) => error !== undefined),
    isSendable: isNoteSendable(draft),
    changeBody: (body: string) => trackWrite(draft.setBody(body)),
    removeFile: (relativePath: string) => trackWrite(draft.removeFile(relativePath)),
    takePhoto: () => requestAttachment(openCamera),
    chooseFiles: () => requestAttachment(openFilePicker),
    sendNote: () => trackWrite(draft.sendDraft()),
  };
}
