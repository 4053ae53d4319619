import { type FormikErrors, type FormikValues, getIn, setIn, useFormik } from 'formik';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { z } from 'zod';

import { getErrorMessage, getFieldErrors } from '@/lib/api/errors';
import { useDevice } from '@/lib/device/DeviceContext';

/** The outcome of the last submission, kept in Formik's `status`. */
export interface SubmitStatus {
  isSaved?: boolean;
  error?: unknown;
  /** The part of `error` that no field displays. */
  errorMessage?: string;
  fieldErrors?: Record<string, string>;
  submittedValues?: FormikValues;
}

export type Form<Values extends FormikValues> = Omit<
  ReturnType<typeof useFormik<Values>>,
  'status'
> & {
  status: SubmitStatus | undefined;
  submit: () => void;
};

interface FormOptions<Values, Output, Result> {
  /** Takes the text of the inputs and outputs what `onSubmit` receives. */
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  /** Usually returns `mutateAsync(…)`. The form displays a rejection and keeps what was typed. */
  onSubmit: (output: Output) => Promise<Result> | Result;
  /** Navigate here. It is skipped when the user left the screen while the request was in flight. */
  onSuccess?: (result: Result, output: Output) => void;
}

function validateValues<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  let errors: FormikErrors<Values> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    const path = issue.path.join('.');
    if (getIn(errors, path) === undefined) errors = setIn(errors, path, issue.message);
  }
  return errors;
}

function createFailureStatus(error: unknown, values: FormikValues): SubmitStatus {
  const fieldErrors = getFieldErrors(error);
  const entries = Object.entries(fieldErrors);
  const unboundEntry = entries.find(([name]) => typeof getIn(values, name) !== 'string');
  const errorMessage = entries.length === 0 ? getErrorMessage(error) : unboundEntry?.[1];
  return { error, errorMessage, fieldErrors, submittedValues: values };
}

/** Formik with zod validation, the server's field errors, haptics, and no double submission. */
export function useForm<Values extends FormikValues, Output, Result>({
  schema,
  initialValues,
  onSubmit,
  onSuccess,
}: FormOptions<Values, Output, Result>): Form<Values> {
  const { haptics } = useDevice();
  const isInFlight = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function reportFailure(message: string): void {
    haptics.play('error');
    AccessibilityInfo.announceForAccessibility(message);
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => validateValues(schema, values),
    onSubmit: async (values, helpers) => {
      const output = schema.parse(values);
      let result: Result;
      try {
        result = await onSubmit(output);
      } catch (error) {
        reportFailure(getErrorMessage(error));
        helpers.setStatus(createFailureStatus(error, values));
        return;
      }
      haptics.play('success');
      helpers.resetForm({ values });
      helpers.setStatus({ isSaved: true } satisfies SubmitStatus);
      if (isMounted.current) onSuccess?.(result, output);
    },
  });
  const status: SubmitStatus | undefined = formik.status;

  function submit(): void {
    // A saved form stays on screen, and pressable, until its closing animation ends.
    if (isInFlight.current || (status?.isSaved && !formik.dirty)) return;
    isInFlight.current = true;
    Keyboard.dismiss();
    formik.setStatus(undefined);
    const firstIssue = schema.safeParse(formik.values).error?.issues[0];
    if (firstIssue) reportFailure(firstIssue.message);
    void formik.submitForm().finally(() => {
      isInFlight.current = false;
    });
  }

  return { ...formik, status, submit };
}
