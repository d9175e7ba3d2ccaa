import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import type { CaseSummary } from '../../domain/models';
import { createStyleHook, space } from '../../theme';
import { arePropsDeepEqual } from '../common/arePropsDeepEqual';
import { CaseRowAccessory, CaseRowContent } from '../common/CaseRowContent';

interface SelectableCaseRowProps {
  summary: CaseSummary;
  isSelected: boolean;
  onToggle: (caseId: string) => void;
}

/** A card that toggles its selection, with a sibling button that opens the case. */
export const SelectableCaseRow = memo(function SelectableCaseRow({
  summary,
  isSelected,
  onToggle,
}: SelectableCaseRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onToggle(summary.id)}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'check-box' : 'check-box-outline-blank'}
          size={24}
          color={isSelected ? 'text' : 'outline'}
        />
        <View style={styles.content}>
          <CaseRowContent summary={summary} />
        </View>
      </Touchable>
      <CaseRowAccessory>
        <IconButton
          icon="chevron-right"
          variant="tonal"
          accessibleName={t('team.openCase', { caseNumber: summary.case_number })}
          onPress={() => navigation.navigate('CaseDetail', { caseId: summary.id })}
        />
      </CaseRowAccessory>
    </Card>
  );
}, arePropsDeepEqual);

const useStyles = createStyleHook((colors) => ({
  card: { padding: 0, borderWidth: 1, borderColor: colors.surface },
  selectedCard: { borderColor: colors.text },
  checkbox: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  content: { flex: 1, marginLeft: -space.xs },
}));
