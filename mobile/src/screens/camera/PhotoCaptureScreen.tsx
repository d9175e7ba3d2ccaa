import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraUnavailable } from './CameraUnavailable';
import { PhotoReview } from './PhotoReview';
import { PhotoViewfinder } from './PhotoViewfinder';
import { Button } from '../../components/Button';
import { useCameraStatus } from '../../hooks/useCameraStatus';
import type { ScreenProps } from '../../navigation/routes';
import { MediaHeader, MediaScreen } from '../common/MediaScreen';

export function PhotoCaptureScreen({ navigation, route }: ScreenProps<'PhotoCapture'>) {
  const { t } = useTranslation();
  const { status, reportFailure, restartCamera } = useCameraStatus();
  const isFocused = useIsFocused();
  const [photoUri, setPhotoUri] = useState<string>();

  // The user may have left while the photo was being saved.
  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (photoUri !== undefined) {
    return (
      <MediaScreen>
        <PhotoReview
          caseId={route.params.caseId}
          caseNumber={route.params.caseNumber}
          photoUri={photoUri}
          onRetake={() => setPhotoUri(undefined)}
          onAttached={closeScreen}
        />
      </MediaScreen>
    );
  }

  if (status !== 'checking' && status !== 'available') {
    return (
      <CameraUnavailable purpose="photo" status={status} onRetry={restartCamera}>
        <Button variant="outline" label={t('common.goBack')} onPress={closeScreen} />
      </CameraUnavailable>
    );
  }

  return (
    <MediaScreen>
      {status === 'available' && isFocused ? (
        <PhotoViewfinder onPhotoTaken={setPhotoUri} onCameraError={reportFailure} />
      ) : (
        <MediaHeader title={t('camera.photo.title')} />
      )}
    </MediaScreen>
  );
}
