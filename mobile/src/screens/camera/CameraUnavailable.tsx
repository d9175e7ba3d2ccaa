import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useApp } from '../../hooks/useApp';
import type { UnavailableCameraStatus } from '../../hooks/useCameraStatus';

const appearanceByStatus = {
  requesting: { icon: 'photo-camera', tone: 'info' },
  denied: { icon: 'no-photography', tone: 'warning' },
  failed: { icon: 'error', tone: 'error' },
} as const;

interface CameraUnavailableProps {
  purpose: 'scanner' | 'photo';
  status: UnavailableCameraStatus;
  onRetry: () => void;
  /** The button that continues without the camera. */
  children: ReactNode;
}

export function CameraUnavailable({ purpose, status, onRetry, children }: CameraUnavailableProps) {
  const { t } = useTranslation();
  const { camera } = useApp().device;
  const title = t(`camera.unavailableTitle.${status}`);
  useAnnouncement(title);

  function openSettings() {
    camera
      .openSettings()
      .catch(() => showToast({ icon: 'error', message: t('camera.settingsNotOpened') }));
  }

  return (
    <Screen>
      <StackHeader title={t(`camera.${purpose}.title`)} dismissal="close" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          {...appearanceByStatus[status]}
          title={title}
          message={t(`camera.${purpose}.${status}`)}
        />
      </ScrollView>
      <BottomBar>
        {status === 'denied' && <Button label={t('camera.openSettings')} onPress={openSettings} />}
        {status === 'failed' && <Button label={t('common.retry')} onPress={onRetry} />}
        {children}
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
