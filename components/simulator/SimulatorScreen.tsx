import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TermField } from '@/components/credits/TermField';
import { AmountText } from '@/components/ui/AmountText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { AmountField } from '@/components/ui/form/AmountField';
import { PercentField } from '@/components/ui/form/PercentField';
import { useForm } from '@/components/ui/form/useForm';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { buildSimulationMessage, type Simulation, simulationSchema } from '@/lib/domain/simulation';

import { DownPaymentField } from './DownPaymentField';
import { SimulationCard } from './SimulationCard';

const INITIAL_VALUES = {
  propertyValueCents: '',
  downPaymentCents: '',
  annualRatePct: '',
  termYears: '20',
};

/** Calculates on the phone as the user types, so it needs no connection. */
export function SimulatorScreen(): ReactElement {
  const openUrl = useOpenUrl();
  const requireOnline = useRequireOnline();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const form = useForm({
    schema: simulationSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: () => undefined,
  });
  const simulation = simulationSchema.safeParse(form.values).data;

  /** Without a simulation, submitting marks the fields that are missing or invalid. */
  function requireSimulation(action: (simulation: Simulation) => unknown): () => void {
    return () => (simulation ? action(simulation) : form.submit());
  }

  function shareSimulation(result: Simulation): void {
    // With no phone number, WhatsApp asks for the recipient.
    void openUrl(`https://wa.me/?text=${encodeURIComponent(buildSimulationMessage(result))}`);
  }

  const footer =
    isKeyboardVisible && simulation ? (
      // The keyboard scrolls the result card out of view.
      <Row>
        <Text color="secondaryText">Mensualidad</Text>
        <AmountText cents={simulation.monthlyPaymentCents} variant="subtitle" />
        <Button variant="text" label="Listo" onPress={Keyboard.dismiss} />
      </Row>
    ) : (
      <ButtonRow>
        <Button
          variant="secondary"
          icon="logo-whatsapp"
          label="Enviar"
          aria-label="Enviar por WhatsApp"
          onPress={requireSimulation(shareSimulation)}
        />
        <Button label="Crear solicitud" onPress={requireSimulation(requireOnline(startCredit))} />
      </ButtonRow>
    );

  return (
    <FormikProvider value={form}>
      <StackScreen title="Simulador" footer={footer}>
        <SimulationCard simulation={simulation} />
        <AmountField name="propertyValueCents" label="Valor del inmueble" />
        <DownPaymentField />
        <PercentField name="annualRatePct" label="Tasa anual" />
        <TermField />
      </StackScreen>
    </FormikProvider>
  );
}

function startCredit({ propertyValueCents, principalCents, termYears }: Simulation): void {
  router.push({
    pathname: '/sheets/credit-form',
    params: { propertyValueCents, requestedCents: principalCents, termYears },
  });
}
