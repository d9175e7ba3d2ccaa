import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/Field';
import { isNoteRequired, maxCaseFieldLengths, type CaseFormValues } from '../../domain/caseForm';
import type { CaseDetail } from '../../domain/models';
import { statusAppearances } from '../common/caseAppearance';
import { FormTextField } from '../forms/FormTextField';

interface StatusFieldProps {
  control: Control<CaseFormValues>;
  savedCase: CaseDetail;
}

export function StatusField({ control, savedCase }: StatusFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'status' });
  const note = useWatch({ control, name: 'note' });
  const isRequired = isNoteRequired(savedCase, field.value);
  // A typed note is saved with any status, so it stays visible.
  const isNoteVisible = isRequired || note !== '';
  return (
    <>
      <Field label={t('caseForm.status')}>
        <View role="radiogroup" aria-label={t('caseForm.status')}>
          <ChipGroup>
            {[savedCase.status, ...savedCase.allowed_statuses].map((status) => (
              <Chip
                key={status}
                role="radio"
                label={t(`cases.status.${status}`)}
                icon={statusAppearances[status].icon}
                isSelected={status === field.value}
                onPress={() => field.onChange(status)}
              />
            ))}
          </ChipGroup>
        </View>
      </Field>
      {isNoteVisible && (
        <FormTextField
          control={control}
          name="note"
          label={t('caseForm.note')}
          isOptional={!isRequired}
          placeholder={t('caseForm.notePlaceholder')}
          invalidMessage={t('errors.note_required')}
          maxCharacterCount={maxCaseFieldLengths.note}
          autoFocus={note === ''}
          multiline
        />
      )}
    </>
  );
}
