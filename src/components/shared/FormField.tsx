import { useField } from 'formik';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps, VERBATIM_INPUT_PROPS } from './TextField';

export type FormFieldProps = TextFieldProps & { name: string };

/** A `TextField` bound to the enclosing Formik form. Its error shows after the first submission. */
export function FormField({ name, ...fieldProps }: FormFieldProps): ReactElement {
  const [{ value }, { error, touched }, { setValue }] = useField<string>(name);
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      {...fieldProps}
      value={value}
      onChangeText={text => void setValue(text)}
      error={touched ? error : undefined}
    />
  );
}
