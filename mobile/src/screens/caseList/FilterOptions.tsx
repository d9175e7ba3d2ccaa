import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { Text } from '../../components/Text';
import type { CaseFilters } from '../../domain/caseFilters';
import { datePresets } from '../../domain/dateRange';
import { caseTypes, openCaseStatuses } from '../../domain/models';
import { toggleItem } from '../../domain/toggleItem';
import { space } from '../../theme';

interface FilterOptionsProps {
  filters: CaseFilters;
  onChange: (changes: Partial<CaseFilters>) => void;
}

/** The chips of the filter sheet. */
export function FilterOptions({ filters, onChange }: FilterOptionsProps) {
  const { t } = useTranslation();
  const { types, statuses, createdPeriod, isFollowUpDue } = filters;
  return (
    <>
      <OptionGroup label={t('caseList.filter.type')}>
        {caseTypes.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={t(`cases.type.${type}`)}
            isSelected={types.includes(type)}
            onPress={() => onChange({ types: toggleItem(types, type) })}
          />
        ))}
      </OptionGroup>
      <OptionGroup label={t('caseList.filter.status')}>
        {openCaseStatuses.map((status) => (
          <Chip
            key={status}
            role="checkbox"
            label={t(`cases.status.${status}`)}
            isSelected={statuses.includes(status)}
            onPress={() => onChange({ statuses: toggleItem(statuses, status) })}
          />
        ))}
      </OptionGroup>
      <OptionGroup label={t('caseList.filter.followUp')}>
        <Chip
          role="checkbox"
          icon="alarm"
          label={t('caseList.filter.dueDescription')}
          isSelected={isFollowUpDue}
          onPress={() => onChange({ isFollowUpDue: !isFollowUpDue })}
        />
      </OptionGroup>
      <OptionGroup label={t('caseList.filter.created')}>
        {datePresets.map((preset) => (
          <Chip
            key={preset}
            role="checkbox"
            label={t(`caseList.filter.presets.${preset}`)}
            isSelected={createdPeriod === preset}
            onPress={() => onChange({ createdPeriod: createdPeriod === preset ? null : preset })}
          />
        ))}
      </OptionGroup>
    </>
  );
}

function OptionGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="labelSmall">{label}</Text>
      <ChipGroup>{children}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
});
