import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { OptionSheet } from '../../components/OptionSheet';
import { PickerField } from '../../components/PickerField';
import { Text } from '../../components/Text';
import type { CaseFormValues } from '../../domain/caseForm';
import type { CaseDetail } from '../../domain/models';
import { useStaff } from '../../hooks/useReferenceData';
import { SectionFallback } from '../common/SectionFallback';

interface AssigneeFieldProps {
  control: Control<CaseFormValues>;
  savedCase: CaseDetail;
}

export function AssigneeField({ control, savedCase }: AssigneeFieldProps) {
  const { t } = useTranslation();
  if (savedCase.can_reassign) return <AssigneePicker control={control} savedCase={savedCase} />;
  return (
    <Field label={t('caseForm.assignee')} hint={t('caseForm.assigneeLocked')}>
      <Text>{savedCase.assignee_name}</Text>
    </Field>
  );
}

function AssigneePicker({ control, savedCase }: AssigneeFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { field, fieldState } = useController({ control, name: 'assignee_id' });
  const staffQuery = useStaff();
  const staff = staffQuery.data ?? [];
  // The current assignee is absent from the staff list after leaving the store.
  const assigneeName =
    field.value === savedCase.assignee_id
      ? savedCase.assignee_name
      : staff.find(({ id }) => id === field.value)?.display_name;
  return (
    <>
      <PickerField
        label={t('caseForm.assignee')}
        value={assigneeName}
        placeholder={t('caseForm.assigneePlaceholder')}
        error={fieldState.error && t('caseForm.assigneeUnavailable')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('caseForm.assignee')}
        options={staff.map((member) => ({
          value: member.id,
          label: member.display_name,
          description: t(`common.role.${member.role}`),
        }))}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      >
        {!staffQuery.data && (
          <SectionFallback query={staffQuery} offlineMessage={t('caseForm.optionsNotCached')} />
        )}
      </OptionSheet>
    </>
  );
}
