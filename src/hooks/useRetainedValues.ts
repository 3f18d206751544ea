import type { FormikContextType } from 'formik';
import { useEffect, useState } from 'react';
import { useFormStore } from '../store/formStore';

/** Mirrors the open form's values in the form store, and restores them after a remount. */
export function useRetainedValues<Values>({ values, setValues }: FormikContextType<Values>): void {
  const [retainedValues] = useState(() => useFormStore.getState().values as Values | undefined);

  // Passing them as `initialValues` would reset `dirty`, and with it the discard confirmation.
  useEffect(() => {
    if (retainedValues) {
      void setValues(retainedValues);
    }
  }, [retainedValues, setValues]);

  useEffect(() => {
    if (useFormStore.getState().isOpen) {
      useFormStore.setState({ values });
    }
  }, [values]);
}
