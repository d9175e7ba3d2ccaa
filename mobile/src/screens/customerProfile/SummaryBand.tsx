import { useTranslation } from 'react-i18next';

import { StatisticsBand } from '../../components/StatisticsBand';
import { convertToZonedTime } from '../../domain/calendarDate';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';
import { formatMonth } from '../../i18n/dateFormat';

/** A value that has not loaded is undefined. */
interface SummaryBandProps {
  openCount: number | undefined;
  closedCount: number | undefined;
  createdAt: string | undefined;
}

export function SummaryBand({ openCount, closedCount, createdAt }: SummaryBandProps) {
  const { t } = useTranslation();
  const { timeZone } = useStoreCalendar();
  const createdMonth = createdAt && formatMonth(t, convertToZonedTime(createdAt, timeZone).date);
  const statistics = [
    { label: t('customers.profile.openCount'), value: openCount },
    { label: t('customers.profile.pastCases'), value: closedCount },
    { label: t('customers.profile.since'), value: createdMonth },
  ];
  return <StatisticsBand statistics={statistics} />;
}
