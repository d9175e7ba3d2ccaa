import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useFileSharing, type FileSource } from '../../hooks/useFileSharing';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../common/describeError';

export function ShareImageButton({ source }: { source: FileSource }) {
  const { t } = useTranslation();
  const { fileStorage } = useApp().device;
  const shareFile = useFileSharing();
  const share = useAction(() => shareFile(source));
  const isUploaded = 'attachment' in source;
  const needsConnection = !useIsOnline() && isUploaded;

  function describeFailure(): string {
    // The queue deletes a stored file after its upload, which can end while the viewer is open.
    const isDeleted = !isUploaded && !fileStorage.hasFile(source.file.relativePath);
    return isDeleted ? t('camera.viewer.alreadySent') : describeError(t, share.error);
  }

  return (
    <>
      {share.error !== undefined && (
        <Notice tone="error" title={t('camera.viewer.shareFailed')} message={describeFailure()} />
      )}
      <Button
        variant="tonal"
        icon={needsConnection ? 'cloud-off' : 'share'}
        label={t(needsConnection ? 'camera.viewer.shareOffline' : 'camera.viewer.share')}
        isBusy={share.isRunning}
        disabled={needsConnection}
        onPress={share.startAction}
      />
    </>
  );
}
