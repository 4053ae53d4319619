import { type FormikValues, getIn, useField, useFormikContext } from 'formik';

import type { SubmitStatus } from './useForm';

interface FormField<Value> {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
}

/** Binds a control to the field `name` of the enclosing form. */
export function useFormField<Value>(name: string): FormField<Value> {
  const [{ value }, meta, helpers] = useField<Value>(name);
  const status: SubmitStatus | undefined = useFormikContext<FormikValues>().status;
  const isAsSubmitted = getIn(status?.submittedValues, name) === value;
  const serverError = isAsSubmitted ? status?.fieldErrors?.[name] : undefined;
  return {
    value,
    error: (meta.touched ? meta.error : undefined) ?? serverError,
    setValue: (newValue) => void helpers.setValue(newValue),
    markTouched: () => void helpers.setTouched(true),
  };
}
