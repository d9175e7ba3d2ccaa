import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import type { CaseSelectionState } from '../../hooks/useCaseSelection';
import { space } from '../../theme';

export function SelectionBar({ selection }: { selection: CaseSelectionState }) {
  const { t } = useTranslation();
  const { selectedCount, totalCount } = selection;
  return (
    <View style={styles.bar}>
      <Text variant="labelMedium" aria-live="polite" style={styles.count}>
        {selectedCount > 0
          ? t('team.selectedCount', { selectedCount, totalCount })
          : t('team.caseCount', { count: totalCount })}
      </Text>
      {selectedCount === totalCount ? (
        <Chip
          icon="remove-done"
          label={t('team.clearSelection')}
          onPress={selection.clearSelection}
        />
      ) : (
        <Chip icon="done-all" label={t('team.selectAll')} onPress={selection.selectAll} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  count: { flexGrow: 1 },
});
