import type { Path, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { FormValues } from '../../domain/formValues';
import { useAction } from '../../hooks/useAction';
import { CrmError } from '../../services/api/CrmError';

/** Validates and saves a form. The server's field errors appear on their fields. */
export function useFormSubmission<Values extends FormValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<void>,
) {
  const save = useAction(async (values: Values) => {
    Keyboard.dismiss();
    try {
      await saveValues(values);
    } catch (error) {
      const codesByField = error instanceof CrmError ? error.details.fields : undefined;
      const invalidNames = Object.keys(values).filter((name) => codesByField?.[name]);
      if (invalidNames.length === 0) throw error;
      invalidNames.forEach((name, index) => {
        const fieldError = { message: codesByField?.[name] };
        form.setError(name as Path<Values>, fieldError, { shouldFocus: index === 0 });
      });
    }
  });

  return {
    submitForm: () => void form.handleSubmit(save.startAction)(),
    isSaving: save.isRunning,
    saveError: save.error,
    clearSaveError: save.clearError,
  };
}
