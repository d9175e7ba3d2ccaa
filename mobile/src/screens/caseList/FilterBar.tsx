import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { ActiveFilterChips } from './ActiveFilterChips';
import { FilterSheet } from './FilterSheet';
import { Chip } from '../../components/Chip';
import { countActiveFilters, type CaseFilters } from '../../domain/caseFilters';
import { openCaseStatuses, type CaseCounts } from '../../domain/models';
import { space } from '../../theme';

interface FilterBarProps {
  filters: CaseFilters;
  counts: CaseCounts | undefined;
  hasSearchText: boolean;
  onChange: (changes: Partial<CaseFilters>) => void;
}

export function FilterBar(props: FilterBarProps) {
  const { filters, onChange } = props;
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const activeCount = countActiveFilters(filters);

  // An applied filter's chip moves to the start of the bar.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [filters]);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="tune"
          label={t('caseList.filter.open')}
          count={activeCount > 0 ? activeCount : undefined}
          accessibleName={
            activeCount > 0 ? t('caseList.filter.openWithCount', { activeCount }) : undefined
          }
          onPress={openSheet}
        />
        <ActiveFilterChips filters={filters} onChange={onChange} />
        <CountChips {...props} />
      </ScrollView>
      <FilterSheet
        isVisible={isSheetVisible}
        appliedFilters={filters}
        onApply={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

/** One-tap filters. `counts` covers the whole list, so a chip shows only while its count holds. */
function CountChips({ filters, counts, hasSearchText, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const { statuses } = filters;
  const hasOtherCriteria = hasSearchText || countActiveFilters(filters) > statuses.length;
  if (!counts || hasOtherCriteria) return null;
  return (
    <>
      {statuses.length === 0 && counts.follow_up_due > 0 && (
        <Chip
          icon="alarm"
          label={t('caseList.filter.due')}
          count={counts.follow_up_due}
          onPress={() => onChange({ isFollowUpDue: true })}
        />
      )}
      {openCaseStatuses
        .filter((status) => counts[status] > 0 && !statuses.includes(status))
        .map((status) => (
          <Chip
            key={status}
            label={t(`cases.status.${status}`)}
            count={counts[status]}
            onPress={() => onChange({ statuses: [...statuses, status] })}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
