import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar as MonthGrid, type DateData } from 'react-native-calendars';

import { addMonths, getMonthStart, type CalendarDate } from '../domain/calendarDate';
import { formatFullDate, formatMonth } from '../i18n/dateFormat';
import { createStyleHook, radii, sizes, space } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CalendarProps {
  today: CalendarDate;
  /** The selected date, or the first date of the selected range. */
  startDate?: CalendarDate;
  endDate?: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

const gridTheme = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function EmptyHeader() {
  return null;
}

/** A month of selectable days, with the app's own header, day cells and translations. */
export function Calendar(props: CalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [month, setMonth] = useState(getMonthStart(props.startDate ?? props.today));
  const nextMonth = addMonths(month, 1);
  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          accessibleName={t('dates.previousMonth')}
          disabled={props.minDate !== undefined && month <= props.minDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="subheading" align="center" aria-live="polite" style={styles.cell}>
          {formatMonth(t, month)}
        </Text>
        <IconButton
          icon="chevron-right"
          accessibleName={t('dates.nextMonth')}
          disabled={props.maxDate !== undefined && nextMonth > props.maxDate}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {t('dates.weekdays', { returnObjects: true }).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {weekday}
          </Text>
        ))}
      </View>
      <MonthGrid
        initialDate={month}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={({ date }: { date?: DateData }) => date && <Day {...props} date={date} />}
        theme={gridTheme}
        style={styles.grid}
      />
    </View>
  );
}

function Day({
  date: { dateString: date, day },
  today,
  startDate,
  endDate,
  minDate,
  maxDate,
  onSelect,
}: CalendarProps & { date: DateData }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEndpoint = date === startDate || date === endDate;
  const isInRange =
    startDate !== undefined && endDate !== undefined && startDate < date && date < endDate;
  return (
    <Touchable
      role="checkbox"
      aria-label={formatFullDate(t, date)}
      aria-checked={isEndpoint || isInRange}
      disabled={date < (minDate ?? date) || date > (maxDate ?? date)}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        date === today && styles.today,
        isInRange && styles.dayInRange,
        isEndpoint && styles.endpoint,
      ]}
    >
      <Text variant="labelMedium" color={isEndpoint ? 'background' : 'text'}>
        {day}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Seven touch targets need more than the content width of a 320-point screen.
  calendar: { gap: space.xs, marginHorizontal: -10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  // The height of six weeks keeps the month buttons still in a bottom sheet.
  grid: { minHeight: 6 * sizes.touchTarget, paddingLeft: 0, paddingRight: 0 },
  day: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: 1, borderColor: colors.outline },
  dayInRange: { backgroundColor: colors.fill },
  endpoint: { backgroundColor: colors.text },
}));
