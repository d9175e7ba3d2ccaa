import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';

import { useAttachmentImage, type ImageVariant } from '../../hooks/useAttachmentImage';

interface AttachmentImageProps {
  attachmentId: string;
  variant: ImageVariant;
  style: StyleProp<ImageStyle>;
  /** Replaces the image while it cannot be loaded. */
  fallback: ReactNode;
}

/** An uploaded image. It has no accessible name, so the control around it supplies one. */
export function AttachmentImage(props: AttachmentImageProps) {
  // A recycled list cell would otherwise keep the previous attachment's pixels and failure.
  return <AuthorizedImage key={`${props.attachmentId}-${props.variant}`} {...props} />;
}

function AuthorizedImage({ attachmentId, variant, style, fallback }: AttachmentImageProps) {
  const { imageKey, imageProps, hasFailed } = useAttachmentImage(attachmentId, variant);
  if (hasFailed) return fallback;
  return (
    <Image
      key={imageKey}
      {...imageProps}
      accessibilityLabel=""
      contentFit="cover"
      style={style}
      testID="attachment-image"
    />
  );
}
