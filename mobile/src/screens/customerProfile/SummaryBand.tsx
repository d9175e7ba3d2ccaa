import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { convertToZonedTime } from '../../domain/calendarDate';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { formatMonth } from '../../i18n/dateFormat';
import { createStyleHook, radii, space } from '../../theme';

/** A value that has not loaded is undefined. */
interface SummaryBandProps {
  openCount: number | undefined;
  closedCount: number | undefined;
  createdAt: string | undefined;
}

export function SummaryBand({ openCount, closedCount, createdAt }: SummaryBandProps) {
  const { t } = useTranslation();
  const { timeZone } = useStoreCalendar();
  const styles = useStyles();
  const createdMonth = createdAt && formatMonth(t, convertToZonedTime(createdAt, timeZone).date);
  const statistics = [
    { label: t('customers.profile.openCount'), value: openCount },
    { label: t('customers.profile.pastCases'), value: closedCount },
    { label: t('customers.profile.since'), value: createdMonth },
  ];
  return (
    <View style={styles.band}>
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value ?? '–'}`}
          style={styles.statistic}
        >
          <Text variant="heading" color="onInverseSurface">
            {value ?? '–'}
          </Text>
          <Text variant="caption" color="onInverseSurfaceSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  statistic: { flexGrow: 1, alignItems: 'center' },
}));
