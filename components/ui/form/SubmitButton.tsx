import type { FormikValues } from 'formik';
import type { ReactElement } from 'react';

import { isRetryableError } from '@/lib/api/errors';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import type { Form } from './useForm';

interface SubmitButtonProps<Values extends FormikValues> {
  form: Form<Values>;
  label: string;
  isDestructive?: boolean;
  /** Disables the button and says why. */
  disabledReason?: string;
}

/** A form's main button, under the error of its last submission. */
export function SubmitButton<Values extends FormikValues>({
  form,
  label,
  isDestructive = false,
  disabledReason,
}: SubmitButtonProps<Values>): ReactElement {
  const { error, errorMessage } = form.status ?? {};
  return (
    <>
      {errorMessage !== undefined && (
        <Notice
          tone="danger"
          message={errorMessage}
          action={
            isRetryableError(error) ? { label: 'Reintentar', onPress: form.submit } : undefined
          }
        />
      )}
      {disabledReason !== undefined && (
        <Text variant="caption" color="secondaryText" align="center">
          {disabledReason}
        </Text>
      )}
      <Button
        label={label}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={form.isSubmitting}
        disabled={disabledReason !== undefined}
        onPress={form.submit}
      />
    </>
  );
}
