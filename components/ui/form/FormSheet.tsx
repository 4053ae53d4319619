import { FormikProvider, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { useIsOnline } from '@/lib/session/useIsOnline';

import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { DiscardPrompt } from './DiscardPrompt';
import { SubmitButton } from './SubmitButton';
import type { Form } from './useForm';

interface FormSheetProps<Values extends FormikValues> {
  form: Form<Values>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** Disables the submit button and says why. It is also disabled while offline. */
  disabledReason?: string;
  /** Displayed above the submit button, such as a running total. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet with a form: the fields, a sticky submit button, and a prompt before discarding edits. */
export function FormSheet<Values extends FormikValues>({
  form,
  title,
  subtitle,
  submitLabel,
  footer,
  children,
  isDestructive,
  disabledReason,
}: FormSheetProps<Values>): ReactElement {
  const offlineReason = useIsOnline() ? undefined : 'Necesitas conexión para guardar.';
  const hasInvalidFields = form.submitCount > 0 && !form.isValid;
  return (
    <FormikProvider value={form}>
      <Sheet
        title={title}
        subtitle={subtitle}
        footer={
          <>
            {hasInvalidFields && (
              <Text variant="caption" color="danger" align="center">
                Revisa los datos marcados.
              </Text>
            )}
            {footer}
            <SubmitButton
              form={form}
              label={submitLabel}
              isDestructive={isDestructive}
              disabledReason={disabledReason ?? offlineReason}
            />
          </>
        }
      >
        {children}
      </Sheet>
      <DiscardPrompt hasEdits={form.dirty && !form.isSubmitting} />
    </FormikProvider>
  );
}
