import { type FormikContextType, type FormikErrors, type FormikValues, useFormik } from 'formik';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { getErrorMessage } from '../i18n/errorMessage';

interface RequestFormOptions<Values, Request> {
  /** The request's generated schema, so the form has the relay's own rules. */
  schema: z.ZodType<Request>;
  initialValues: Values;
  /** Cleans typed values, before validation and before sending. */
  normalizeValues(values: Values): unknown;
  sendRequest(request: Request): Promise<unknown>;
}

export interface RequestForm<Values> {
  formik: FormikContextType<Values>;
  /** Why the last submission failed. */
  error: string | undefined;
  submitForm(): void;
}

function describeIssue(issue: z.core.$ZodIssue, t: TFunction): string {
  if (issue.input === '') {
    return t('validation.required');
  }
  if (issue.code === 'too_small') {
    return t('validation.tooShort', { length: issue.minimum });
  }
  if (issue.code === 'too_big') {
    return t('validation.tooLong', { length: issue.maximum });
  }
  const [name] = issue.path;
  return t(name === 'email' || name === 'code' ? `validation.${name}` : 'validation.singleLine');
}

export function useRequestForm<Values extends FormikValues, Request>({
  schema,
  initialValues,
  normalizeValues,
  sendRequest,
}: RequestFormOptions<Values, Request>): RequestForm<Values> {
  const { t } = useTranslation();
  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const issues =
        schema.safeParse(normalizeValues(values), { reportInput: true }).error?.issues ?? [];
      return Object.fromEntries(
        issues.map(issue => [issue.path[0], describeIssue(issue, t)]),
      ) as FormikErrors<Values>;
    },
    async onSubmit(values, { setStatus }) {
      setStatus(undefined);
      await sendRequest(schema.parse(normalizeValues(values))).catch(error =>
        setStatus(getErrorMessage(error)),
      );
    },
  });
  return {
    formik,
    error: formik.status,
    submitForm() {
      // The keyboard's return key stays usable while the button is busy.
      if (!formik.isSubmitting) {
        void formik.submitForm();
      }
    },
  };
}
