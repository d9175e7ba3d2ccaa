import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WorkloadSummary } from './WorkloadSummary';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import type { Workload } from '../../domain/models';
import { createStyleHook, radii, space } from '../../theme';

interface AssigneeOptionsProps {
  candidates: Workload[];
  selectedId: string | undefined;
  disabled: boolean;
  onSelect: (staffId: string) => void;
}

export function AssigneeOptions({
  candidates,
  selectedId,
  disabled,
  onSelect,
}: AssigneeOptionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (candidates.length === 0) return <Notice tone="warning" title={t('team.noColleague')} />;
  return (
    <Field label={t('team.newAssignee')}>
      <View role="radiogroup" aria-label={t('team.newAssignee')} style={styles.options}>
        {candidates.map((candidate) => {
          const isSelected = candidate.id === selectedId;
          return (
            <Touchable
              key={candidate.id}
              role="radio"
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => onSelect(candidate.id)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <WorkloadSummary workload={candidate} />
              <Icon
                name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
                size={24}
                color={isSelected ? 'text' : 'outline'}
              />
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  options: { gap: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
  },
  selectedOption: { borderColor: colors.text },
}));
