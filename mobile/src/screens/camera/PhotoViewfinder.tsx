import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { TorchButton } from './TorchButton';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import type { ViewfinderHandle } from '../../services/device/camera';
import { createStyleHook, radii, space, useColors } from '../../theme';
import { MediaFooter, MediaHeader } from '../common/MediaScreen';

interface PhotoViewfinderProps {
  onPhotoTaken: (photoUri: string) => void;
  onCameraError: () => void;
}

/** The live preview with its shutter. It holds the camera while mounted. */
export function PhotoViewfinder({ onPhotoTaken, onCameraError }: PhotoViewfinderProps) {
  const { t } = useTranslation();
  const { camera } = useApp().device;
  const styles = useStyles();
  const colors = useColors();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const capture = useAction(async () => {
    if (viewfinderRef.current) onPhotoTaken(await viewfinderRef.current.takePhoto());
  });

  return (
    <>
      <MediaHeader title={t('camera.photo.title')}>
        <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
      </MediaHeader>
      <View style={styles.content}>
        <View style={styles.preview}>
          <camera.Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={onCameraError}
          />
        </View>
      </View>
      <MediaFooter>
        {capture.error !== undefined && (
          <Notice tone="error" title={t('camera.photo.captureFailed')} />
        )}
        <Touchable
          aria-label={t('camera.photo.take')}
          aria-busy={capture.isRunning}
          disabled={!isReady}
          onPress={() => capture.startAction()}
          style={styles.shutter}
        >
          <View style={styles.shutterFill}>
            {capture.isRunning && <ActivityIndicator aria-hidden color={colors.background} />}
          </View>
        </Touchable>
      </MediaFooter>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { flex: 1, justifyContent: 'center' },
  // The sensor's aspect ratio, so that the preview shows what the photo will contain.
  preview: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 3 / 4,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  shutter: {
    width: 76,
    height: 76,
    alignSelf: 'center',
    padding: space.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.text,
  },
  shutterFill: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
