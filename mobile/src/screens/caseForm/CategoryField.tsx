import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/OptionSheet';
import { PickerField } from '../../components/PickerField';
import type { CaseFormValues } from '../../domain/caseForm';
import { useCategories, useCategoryTranslator } from '../../hooks/useReferenceData';
import { SectionFallback } from '../common/SectionFallback';

export function CategoryField({ control }: { control: Control<CaseFormValues> }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { field, fieldState } = useController({ control, name: 'category' });
  const caseType = useWatch({ control, name: 'type' });
  const categoriesQuery = useCategories();
  const translateCategory = useCategoryTranslator();
  const listedNames = (categoriesQuery.data ?? [])
    .filter(({ type }) => type === caseType)
    .map(({ name }) => name);
  // A case keeps its category after the administrator removes that from the list.
  const names = [...new Set([...listedNames, field.value])];
  return (
    <>
      <PickerField
        label={t('caseForm.category')}
        value={translateCategory(field.value)}
        error={fieldState.error && t('drafts.fieldInvalid')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('caseForm.category')}
        subtitle={t(`cases.type.${caseType}`)}
        options={names.map((name) => ({ value: name, label: translateCategory(name) }))}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      >
        {!categoriesQuery.data && (
          <SectionFallback
            query={categoriesQuery}
            offlineMessage={t('caseForm.optionsNotCached')}
          />
        )}
      </OptionSheet>
    </>
  );
}
