import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FileState, FileStatus } from './noteFile';
import type { IconName } from '../../../components/Icon';
import { IconLabel } from '../../../components/IconLabel';
import { Text } from '../../../components/Text';
import { createStyleHook, radii, space, type ColorName } from '../../../theme';

const stateAppearances: Record<FileState, { icon: IconName; color: ColorName }> = {
  pending: { icon: 'schedule', color: 'warning' },
  uploading: { icon: 'cloud-upload', color: 'info' },
  uploaded: { icon: 'cloud-done', color: 'secondary' },
  retry: { icon: 'refresh', color: 'error' },
  failed: { icon: 'error', color: 'error' },
  downloading: { icon: 'cloud-download', color: 'info' },
};

export function FileStatusLabel({ state, progress }: FileStatus) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (progress === undefined) {
    return <IconLabel {...stateAppearances[state]} label={t(`uploads.fileState.${state}`)} />;
  }
  const percentage = `${Math.round(progress * 100)}%` as const;
  return (
    <View style={styles.progress}>
      <View style={styles.track}>
        <View style={[styles.indicator, { width: percentage }]} />
      </View>
      <Text variant="caption" color="info" style={styles.percentage}>
        {percentage}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  progress: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  track: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.infoContainer },
  indicator: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.info },
  percentage: { minWidth: 38, textAlign: 'right' },
}));
