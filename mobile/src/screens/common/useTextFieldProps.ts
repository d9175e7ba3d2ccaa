import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import type { TextFieldProps } from '../../components/TextField';

/** Connects a `TextField` to a form field whose schema gives translated error messages. */
export function useTextFieldProps<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPathByValue<Values, string>,
): Pick<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'> {
  const { field, fieldState } = useController({ control, name });
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}
