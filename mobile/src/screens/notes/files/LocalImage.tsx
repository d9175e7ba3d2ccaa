import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useApp } from '../../../hooks/useApp';

/** Fills its parent with a stored image, or shows an icon when the phone cannot decode it. */
export function LocalImage({ relativePath }: { relativePath: string }) {
  const { fileStorage } = useApp().device;
  // Resolved once, because the decoded image stays on screen after the queue deletes the file.
  const [uri] = useState(() => fileStorage.resolveUri(relativePath));
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <Icon name="image" size={28} />;
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="cover"
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
      testID="local-image"
    />
  );
}
