import { useEffect, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Like React Native's own Jest mock, but it calls `onDismiss` as iOS does. */
export function FakeModal({ visible = true, onDismiss, ...viewProps }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);
  return visible && <View {...viewProps} />;
}
