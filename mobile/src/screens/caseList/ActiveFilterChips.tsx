import { useTranslation } from 'react-i18next';

import { formatDateRange } from './formatDateRange';
import { Chip } from '../../components/Chip';
import type { CaseFilters } from '../../domain/caseFilters';
import { toggleItem } from '../../domain/toggleItem';
import { useStoreCalendar } from '../../hooks/useStoreCalendar';

interface ActiveFilterChipsProps {
  filters: CaseFilters;
  onChange: (changes: Partial<CaseFilters>) => void;
}

export function ActiveFilterChips({ filters, onChange }: ActiveFilterChipsProps) {
  const { t } = useTranslation();
  const { today } = useStoreCalendar();
  const { types, statuses, createdPeriod, isFollowUpDue } = filters;
  return (
    <>
      {isFollowUpDue && (
        <RemovableChip
          label={t('caseList.filter.due')}
          onRemove={() => onChange({ isFollowUpDue: false })}
        />
      )}
      {types.map((type) => (
        <RemovableChip
          key={type}
          label={t(`cases.type.${type}`)}
          onRemove={() => onChange({ types: toggleItem(types, type) })}
        />
      ))}
      {statuses.map((status) => (
        <RemovableChip
          key={status}
          label={t(`cases.status.${status}`)}
          onRemove={() => onChange({ statuses: toggleItem(statuses, status) })}
        />
      ))}
      {createdPeriod && (
        <RemovableChip
          label={
            typeof createdPeriod === 'string'
              ? t(`caseList.filter.presets.${createdPeriod}`)
              : formatDateRange(t, createdPeriod, today)
          }
          onRemove={() => onChange({ createdPeriod: null })}
        />
      )}
    </>
  );
}

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={label}
      accessibleName={t('caseList.filter.remove', { label })}
      isSelected
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
