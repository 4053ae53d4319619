import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CenteredScreen } from '@/components/ui/CenteredScreen';
import { EmailField } from '@/components/ui/form/EmailField';
import { PasswordField } from '@/components/ui/form/PasswordField';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { useForm } from '@/components/ui/form/useForm';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { signInSchema } from '@/lib/domain/accountForms';
import { useSignIn } from '@/lib/queries/session';
import { useSession } from '@/lib/session/useSession';

import { BlockedAccountScreen, getBlockedReason } from './BlockedAccountScreen';
import { BrandHeader } from './BrandHeader';

export function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  const hasExpired = useSession((session) => session.hasExpired);
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    schema: signInSchema,
    initialValues: { email: '', password: '' },
    onSubmit: (body) => signIn.mutateAsync({ body }),
  });
  const params = { email: form.values.email.trim() };

  const blockedReason = getBlockedReason(form.status?.error);
  if (blockedReason) {
    return <BlockedAccountScreen reason={blockedReason} {...params} onBack={form.resetForm} />;
  }

  return (
    <CenteredScreen>
      <BrandHeader title="Zaguán" caption="Tus créditos, del prospecto a la firma" />
      {hasExpired && <Notice message="Tu sesión terminó. Vuelve a entrar." />}
      <FormikProvider value={form}>
        <Card style={styles.card}>
          <EmailField
            name="email"
            label="Correo"
            icon="mail-outline"
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
          <PasswordField
            ref={passwordInput}
            name="password"
            label="Contraseña"
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} label="Entrar" />
          <Button
            variant="text"
            label="¿Olvidaste tu contraseña?"
            onPress={() => router.push({ pathname: '/reset-password', params })}
            style={styles.resetButton}
          />
        </Card>
      </FormikProvider>
      <View style={styles.invitation}>
        <Text color="secondaryText">¿Te invitó tu agencia?</Text>
        <Button
          variant="text"
          label="Activa tu cuenta"
          onPress={() => router.push({ pathname: '/activate', params })}
        />
      </View>
    </CenteredScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  resetButton: { marginVertical: -SPACING.sm },
  invitation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
});
