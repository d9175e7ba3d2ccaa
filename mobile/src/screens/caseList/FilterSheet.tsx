import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFields } from './DateRangeFields';
import { FilterOptions } from './FilterOptions';
import { formatDateRange } from './formatDateRange';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Calendar } from '../../components/Calendar';
import { FieldError } from '../../components/Field';
import { TextButton } from '../../components/TextButton';
import { emptyFilters, type CaseFilters } from '../../domain/caseFilters';
import {
  isRangeTooLong,
  maxRangeDayCount,
  resolveDateRange,
  setRangeEndpoint,
  type RangeEndpoint,
} from '../../domain/dateRange';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';

interface FilterSheetProps {
  isVisible: boolean;
  appliedFilters: CaseFilters;
  onApply: (filters: CaseFilters) => void;
  onClose: () => void;
}

/** Edits a copy of `appliedFilters`. The calendar is a second step of the same sheet. */
export function FilterSheet({ isVisible, appliedFilters, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { today } = useStoreCalendar();
  const [editedFilters, setEditedFilters] = useState<CaseFilters>();
  const [editedEndpoint, setEditedEndpoint] = useState<RangeEndpoint>();
  const filters = editedFilters ?? appliedFilters;
  const range = filters.createdPeriod && resolveDateRange(filters.createdPeriod, today);
  const hasRangeError = range !== null && isRangeTooLong(range);

  function editFilters(changes: Partial<CaseFilters>) {
    setEditedFilters({ ...filters, ...changes });
  }

  function applyFilters() {
    onApply(filters);
    onClose();
  }

  if (editedEndpoint) {
    const closeCalendar = () => setEditedEndpoint(undefined);
    return (
      <BottomSheet
        isVisible={isVisible}
        title={t(`caseList.filter.pickEndpoint.${editedEndpoint}`)}
        subtitle={range ? formatDateRange(t, range, today) : t('caseList.filter.anyDate')}
        footer={
          <Button variant="outline" label={t('caseList.filter.done')} onPress={closeCalendar} />
        }
        onClose={closeCalendar}
      >
        <Calendar
          today={today}
          startDate={range?.from}
          endDate={range?.to}
          maxDate={today}
          onSelect={(date) => {
            editFilters({ createdPeriod: setRangeEndpoint(range, editedEndpoint, date) });
            setEditedEndpoint(editedEndpoint === 'from' ? 'to' : undefined);
          }}
        />
      </BottomSheet>
    );
  }

  const footer = (
    <>
      {hasRangeError && (
        <FieldError
          message={t('caseList.filter.rangeTooLong', { maxDayCount: maxRangeDayCount })}
        />
      )}
      <Button label={t('caseList.filter.apply')} disabled={hasRangeError} onPress={applyFilters} />
    </>
  );
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('caseList.filter.title')}
      headerAction={
        <TextButton label={t('caseList.filter.reset')} onPress={() => editFilters(emptyFilters)} />
      }
      footer={footer}
      onClose={onClose}
      onHidden={() => setEditedFilters(undefined)}
    >
      <FilterOptions filters={filters} onChange={editFilters} />
      <DateRangeFields range={range} onEndpointPress={setEditedEndpoint} />
    </BottomSheet>
  );
}
