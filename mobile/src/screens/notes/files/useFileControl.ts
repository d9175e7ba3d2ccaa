import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getUploadStatus, hasImagePreview, type FileStatus, type NoteFile } from './noteFile';
import { showToast } from '../../../components/Toast';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatFileName } from '../../../domain/fileFormat';
import { useAction } from '../../../hooks/useAction';
import { useFileSharing, type FileSource } from '../../../hooks/useFileSharing';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTaskStatus } from '../../../hooks/useQueuedNotes';
import { useSession } from '../../../hooks/useSession';
import { describeError } from '../../common/describeError';
import { reportStorageFailure } from '../../common/reportStorageFailure';
import { useOpenNoteSheet } from '../sheets/noteSheetContext';

/** Returns the status of a note's file, and the props of the control that shows it. */
export function useFileControl(file: NoteFile) {
  const { name, attachment, note, queuedFile, queuedNote } = file;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uploadQueue } = useSession();
  const openDocument = useFileSharing('openFile');
  const openSheet = useOpenNoteSheet();
  const isOnline = useIsOnline();
  const taskStatus = useTaskStatus(queuedFile?.relativePath);
  const [downloadProgress, setDownloadProgress] = useState<number>();

  const openAction = useAction(async (source: FileSource) => {
    try {
      if ('attachment' in source) setDownloadProgress(0);
      await openDocument(source, setDownloadProgress);
    } catch (error) {
      const values = { fileName: formatFileName(name), reason: describeError(t, error) };
      showToast({ icon: 'error', message: t('uploads.openFailed', values) });
    } finally {
      setDownloadProgress(undefined);
    }
  });

  const status: FileStatus =
    downloadProgress === undefined
      ? getUploadStatus(file, isOnline ? taskStatus : undefined)
      : { state: 'downloading', progress: downloadProgress };
  const accessibleName = `${name}, ${t(`uploads.fileState.${status.state}`)}`;
  // Files that merely scroll into view are not announced.
  const [wasQueued] = useState(queuedFile !== undefined);
  useAnnouncement(wasQueued || status.state === 'downloading' ? accessibleName : undefined);

  function openFile(source: FileSource) {
    if (hasImagePreview(file)) navigation.navigate('ImageViewer', source);
    else openAction.startAction(source);
  }

  function handlePress() {
    if (attachment?.upload_state === 'uploaded') {
      openFile({ attachment });
    } else if (queuedNote && status.state === 'retry') {
      uploadQueue.retryNote(queuedNote.idempotencyKey).catch(reportStorageFailure);
    } else if (queuedFile) {
      openFile({ file: queuedFile });
    } else if (note && attachment) {
      openSheet({ type: 'unavailableFile', note, attachment });
    }
  }

  return { status, controlProps: { 'aria-label': accessibleName, onPress: handlePress } };
}
