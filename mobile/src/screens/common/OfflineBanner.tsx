import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { formatTime } from '../../i18n/dateFormat';
import { createStyleHook, space } from '../../theme';

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the query on screen, which is 0 when it has no data. */
  updatedAt?: number;
  /** Replaces "Editing is paused." */
  message?: string;
}

/** Goes directly below a header. It renders nothing while online. */
export function OfflineBanner({ updatedAt, message }: OfflineBannerProps) {
  const { t } = useTranslation();
  const calendar = useStoreCalendar();
  const styles = useStyles();
  if (useIsOnline()) return null;

  const sentences = [message ?? t('common.offline.editingPaused')];
  if (updatedAt) {
    sentences.unshift(t('common.offline.updatedAt', { time: formatTime(t, updatedAt, calendar) }));
  }
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off" size={18} color="onInverseSurface" />
      <Text variant="caption" color="onInverseSurface" style={styles.text}>
        <Text variant="labelSmall" color="onInverseSurface">
          {t('common.offline.title')}
        </Text>
        {` · ${sentences.join(' ')}`}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    backgroundColor: colors.inverseSurface,
  },
  text: { flex: 1 },
}));
