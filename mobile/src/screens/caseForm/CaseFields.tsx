import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryField } from './CategoryField';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { defaultCategory, maxCaseFieldLengths, type CaseFormValues } from '../../domain/caseForm';
import { casePriorities, caseTypes, type CaseType } from '../../domain/models';
import { useCategories } from '../../hooks/useReferenceData';
import { caseTypeIcons } from '../common/caseAppearance';
import { FormTextField } from '../forms/FormTextField';

/** The fields that describe a case, in both the creation and the edit form. */
export function CaseFields({ form }: { form: UseFormReturn<CaseFormValues> }) {
  const { t } = useTranslation();
  const { control } = form;
  const { data: categories = [] } = useCategories();
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: priorityField } = useController({ control, name: 'priority' });

  function changeType(newType: CaseType) {
    if (newType === typeField.value) return;
    typeField.onChange(newType);
    const category = form.getValues('category');
    const isCategoryListed = categories.some(
      ({ type, name }) => type === newType && name === category,
    );
    if (!isCategoryListed) form.setValue('category', defaultCategory);
  }

  return (
    <>
      <Field label={t('caseForm.type')}>
        <SegmentedControl
          accessibleName={t('caseForm.type')}
          segments={caseTypes.map((type) => ({
            value: type,
            label: t(`cases.type.${type}`),
            icon: caseTypeIcons[type],
          }))}
          value={typeField.value}
          onChange={changeType}
        />
      </Field>
      <FormTextField
        control={control}
        name="title"
        label={t('caseForm.title')}
        placeholder={t('caseForm.titlePlaceholder')}
        invalidMessage={t('caseForm.invalidTitle')}
        maxCharacterCount={maxCaseFieldLengths.title}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <CategoryField control={control} />
      <Field label={t('caseForm.priority')}>
        <SegmentedControl
          accessibleName={t('caseForm.priority')}
          segments={casePriorities.map((priority) => ({
            value: priority,
            label: t(`cases.priority.${priority}`),
            icon: priority === 'high' ? 'flag' : undefined,
            iconColor: 'error',
          }))}
          value={priorityField.value}
          onChange={priorityField.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="description"
        label={t('caseForm.description')}
        isOptional
        placeholder={t('caseForm.descriptionPlaceholder')}
        maxCharacterCount={maxCaseFieldLengths.description}
        multiline
      />
    </>
  );
}
