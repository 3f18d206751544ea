import { useField, useFormikContext } from 'formik';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps, VERBATIM_INPUT_PROPS } from './TextField';

type FormFieldProps = TextFieldProps & { name: string };

/** A `TextField` bound to the enclosing Formik form. Its error shows after the first submission. */
export function FormField({ name, ref, ...fieldProps }: FormFieldProps): ReactElement {
  const [{ value }, { error, touched }, { setValue }] = useField<string>(name);
  const { errors, isSubmitting, submitCount } = useFormikContext();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!, []);

  // The focus scrolls the field into view, where its error would otherwise go unseen.
  const focusIfFirstInvalid = useEffectEvent(() => {
    if (Object.keys(errors)[0] === name) {
      input.current?.focus();
    }
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      focusIfFirstInvalid();
    }
  }, [submitCount, isSubmitting]);

  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      {...fieldProps}
      ref={input}
      value={value}
      onChangeText={text => void setValue(text)}
      error={touched ? error : undefined}
    />
  );
}
