import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Calendar } from '../../../components/Calendar';
import { MenuRow } from '../../../components/MenuRow';
import { addDays, type CalendarDate } from '../../../domain/calendarDate';
import { useStoreCalendar } from '../../../hooks/useStoreCalendar';
import { formatShortDate } from '../../../i18n/dateFormat';

interface FollowUpOptionsProps {
  currentDate: CalendarDate | null;
  /** Null removes the follow-up. */
  onSelect: (date: CalendarDate | null) => void;
}

export function FollowUpOptions({ currentDate, onSelect }: FollowUpOptionsProps) {
  const { t } = useTranslation();
  const { today } = useStoreCalendar();
  const [isPickingDate, setIsPickingDate] = useState(false);

  if (isPickingDate) {
    const selectedDate = currentDate !== null && currentDate >= today ? currentDate : undefined;
    return <Calendar today={today} minDate={today} startDate={selectedDate} onSelect={onSelect} />;
  }

  const presets = [
    { icon: 'wb-sunny', label: t('dates.tomorrow'), date: addDays(today, 1) },
    { icon: 'update', label: t('caseDetail.followUp.inThreeDays'), date: addDays(today, 3) },
  ] as const;
  return (
    <View>
      {presets.map(({ icon, label, date }) => (
        <MenuRow
          key={date}
          icon={icon}
          tone="info"
          label={label}
          value={formatShortDate(t, date, today)}
          onPress={() => onSelect(date)}
        />
      ))}
      <MenuRow
        icon="calendar-month"
        tone="info"
        label={t('caseDetail.followUp.pickDate')}
        onPress={() => setIsPickingDate(true)}
      />
      {currentDate !== null && (
        <MenuRow
          icon="alarm-off"
          tone="neutral"
          label={t('caseDetail.followUp.remove')}
          onPress={() => onSelect(null)}
        />
      )}
    </View>
  );
}
