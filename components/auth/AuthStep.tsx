import { FormikProvider, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SubmitButton } from '@/components/ui/form/SubmitButton';
import type { Form } from '@/components/ui/form/useForm';
import { StackScreen } from '@/components/ui/StackScreen';
import { StepBar } from '@/components/ui/StepBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';

import { useAndroidBackButton } from './useAndroidBackButton';

export interface StepPosition {
  /** The name of the whole flow. */
  flowTitle: string;
  stepNumber: number;
  stepCount: number;
  /** Returns to the previous step. Without it, the back button leaves the flow. */
  onBack?: () => void;
}

interface AuthStepProps<Values extends FormikValues> {
  position: StepPosition;
  form: Form<Values>;
  heading: string;
  instructions: string;
  submitLabel: string;
  children: ReactNode;
}

/** One step of the password reset or of the account activation. */
export function AuthStep<Values extends FormikValues>({
  position: { flowTitle, stepNumber, stepCount, onBack },
  form,
  heading,
  instructions,
  submitLabel,
  children,
}: AuthStepProps<Values>): ReactElement {
  useAndroidBackButton(onBack);
  return (
    <FormikProvider value={form}>
      <StackScreen
        title={flowTitle}
        subtitle={`Paso ${stepNumber} de ${stepCount}`}
        onBack={onBack}
        footer={<SubmitButton form={form} label={submitLabel} />}
      >
        <StepBar label="Avance" stepCount={stepCount} completedCount={stepNumber} />
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            {heading}
          </Text>
          <Text color="secondaryText">{instructions}</Text>
        </View>
        {children}
      </StackScreen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingVertical: SPACING.sm },
});
