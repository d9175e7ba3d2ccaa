import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { buildPhotoFileName } from '../../domain/photoFileName';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useNoteDraft } from '../../hooks/useNoteDraft';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { MediaFooter, MediaHeader } from '../common/MediaScreen';
import { reportStorageFailure } from '../common/reportStorageFailure';

interface PhotoReviewProps {
  caseId: string;
  caseNumber: string;
  photoUri: string;
  onRetake: () => void;
  onAttached: () => void;
}

/** Shows a new photo, and adds a compressed copy of it to the case's note draft on request. */
export function PhotoReview({
  caseId,
  caseNumber,
  photoUri,
  onRetake,
  onAttached,
}: PhotoReviewProps) {
  const { t } = useTranslation();
  const { photoCompressor } = useApp().device;
  const { timeZone } = useStoreCalendar();
  const { attachFiles } = useNoteDraft(caseId, caseNumber);
  const [refusalMessage, setRefusalMessage] = useState<string>();

  const attachPhotoAction = useAction(async () => {
    setRefusalMessage(undefined);
    const photo = {
      ...(await photoCompressor.compressPhoto(photoUri)),
      name: buildPhotoFileName(Date.now(), timeZone),
      mime: 'image/jpeg',
    };
    // A draft that cannot be written still holds the photo in memory, so a retry would add a copy.
    const refusals = await attachFiles([photo]).catch(reportStorageFailure);
    const refusal = refusals?.[0];
    if (refusal) {
      setRefusalMessage(t(`notes.fileRefusal.${refusal.reason}`, { fileName: refusal.fileName }));
    } else {
      onAttached();
    }
  });
  const errorMessage =
    attachPhotoAction.error === undefined ? refusalMessage : t('common.storageFailed');

  return (
    <>
      <MediaHeader title={t('camera.photo.title')} />
      <Image
        accessible
        accessibilityLabel={t('camera.photo.preview')}
        source={{ uri: photoUri }}
        cachePolicy="none"
        contentFit="contain"
        style={styles.photo}
      />
      <MediaFooter>
        {errorMessage !== undefined && (
          <Notice tone="error" title={t('camera.photo.attachFailed')} message={errorMessage} />
        )}
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('camera.photo.retake')}
            disabled={attachPhotoAction.isRunning}
            onPress={onRetake}
          />
          <Button
            label={t('camera.photo.accept')}
            isBusy={attachPhotoAction.isRunning}
            onPress={attachPhotoAction.startAction}
          />
        </ButtonRow>
      </MediaFooter>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
