import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImageUnavailable } from './ImageUnavailable';
import { ZoomableImage } from './ZoomableImage';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { LocalFile, StoredFile } from '../../domain/localFile';
import type { Attachment } from '../../domain/models';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useAttachmentImage } from '../../hooks/useAttachmentImage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { describeError } from '../common/describeError';
import { MediaFooter, MediaHeader, MediaScreen } from '../common/MediaScreen';

export function ImageViewerScreen({ route: { params } }: ScreenProps<'ImageViewer'>) {
  const { t } = useTranslation();
  const { fileStorage, sharing } = useApp().device;
  const { api } = useSession();
  const isOnline = useIsOnline();
  const isUploaded = 'attachment' in params;

  async function obtainLocalFile(): Promise<LocalFile> {
    if ('attachment' in params) return api.downloadAttachment(params.attachment, () => undefined);
    const { relativePath, ...file } = params.file;
    return { ...file, uri: fileStorage.resolveUri(relativePath) };
  }

  const share = useAction(async () => sharing.shareFile(await obtainLocalFile()));
  const needsConnection = isUploaded && !isOnline;

  return (
    <MediaScreen>
      <MediaHeader title={isUploaded ? params.attachment.file_name : params.file.name} />
      {isUploaded ? (
        <UploadedImage attachment={params.attachment} />
      ) : (
        <StoredImage file={params.file} />
      )}
      <MediaFooter>
        {share.error !== undefined && (
          <Notice
            tone="error"
            title={t('camera.viewer.shareFailed')}
            message={describeError(t, share.error)}
          />
        )}
        <Button
          variant="tonal"
          icon={needsConnection ? 'cloud-off' : 'share'}
          label={t(needsConnection ? 'camera.viewer.shareOffline' : 'camera.viewer.share')}
          isBusy={share.isRunning}
          disabled={needsConnection}
          onPress={share.start}
        />
      </MediaFooter>
    </MediaScreen>
  );
}

function UploadedImage({ attachment }: { attachment: Attachment }) {
  const isOnline = useIsOnline();
  const image = useAttachmentImage(attachment.id, 'content');
  if (image.hasFailed) {
    return (
      <ImageUnavailable reason={isOnline ? 'failed' : 'offline'} onRetry={image.reloadImage} />
    );
  }
  return (
    <ZoomableImage key={image.imageKey} fileName={attachment.file_name} {...image.imageProps} />
  );
}

function StoredImage({ file }: { file: StoredFile }) {
  const { fileStorage } = useApp().device;
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <ImageUnavailable reason="failed" onRetry={() => setHasFailed(false)} />;
  return (
    <ZoomableImage
      fileName={file.name}
      source={{ uri: fileStorage.resolveUri(file.relativePath) }}
      cachePolicy="memory"
      onError={() => setHasFailed(true)}
    />
  );
}
