import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

interface ImageUnavailableProps {
  reason: 'offline' | 'failed';
  onRetry: () => void;
}

export function ImageUnavailable({ reason, onRetry }: ImageUnavailableProps) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {reason === 'offline' ? (
        <EmptyState
          icon="cloud-off"
          tone="neutral"
          title={t('common.offline.noCacheTitle')}
          message={t('common.offline.noCacheMessage')}
        />
      ) : (
        <EmptyState
          icon="broken-image"
          tone="error"
          title={t('camera.viewer.loadFailed')}
          message={t('camera.viewer.loadFailedMessage')}
        >
          <Button variant="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
