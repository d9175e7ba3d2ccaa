import { useState } from 'react';

import { ImageUnavailable } from './ImageUnavailable';
import { ShareImageButton } from './ShareImageButton';
import { ZoomableImage } from './ZoomableImage';
import type { StoredFile } from '../../domain/localFile';
import type { Attachment } from '../../domain/models';
import { useApp } from '../../hooks/useApp';
import { useAttachmentImage } from '../../hooks/useAttachmentImage';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { MediaFooter, MediaHeader, MediaScreen } from '../common/MediaScreen';

export function ImageViewerScreen({ route: { params } }: ScreenProps<'ImageViewer'>) {
  const isUploaded = 'attachment' in params;
  return (
    <MediaScreen>
      <MediaHeader
        titleVariant="labelMedium"
        title={isUploaded ? params.attachment.file_name : params.file.name}
      />
      {isUploaded ? (
        <UploadedImage attachment={params.attachment} />
      ) : (
        <StoredImage file={params.file} />
      )}
      <MediaFooter>
        <ShareImageButton source={params} />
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
