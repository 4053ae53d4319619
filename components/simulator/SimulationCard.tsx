import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ESTIMATE_DISCLAIMER } from '@/lib/domain/loan';
import type { Simulation } from '@/lib/domain/simulation';

/** Keeps its height while `simulation` is undefined, so that typing does not move the fields. */
export function SimulationCard({ simulation }: { simulation?: Simulation }): ReactElement {
  return (
    <HeroCard>
      <View aria-live="polite">
        <Text variant="caption" color="heroSecondaryText">
          Mensualidad estimada
        </Text>
        <HeroAmount cents={simulation?.monthlyPaymentCents} variant="display" />
      </View>
      <Row>
        <Text variant="caption" color="heroSecondaryText">
          Crédito
        </Text>
        <HeroAmount cents={simulation?.principalCents} variant="bodyStrong" />
      </Row>
      <Row>
        <Text variant="caption" color="heroSecondaryText">
          Intereses totales
        </Text>
        <HeroAmount cents={simulation?.totalInterestCents} variant="bodyStrong" />
      </Row>
      <Text variant="label" color="heroSecondaryText">
        {simulation ? ESTIMATE_DISCLAIMER : 'Completa los datos para ver el estimado.'}
      </Text>
    </HeroCard>
  );
}

interface HeroAmountProps {
  cents: number | undefined;
  variant: 'display' | 'bodyStrong';
}

function HeroAmount({ cents, variant }: HeroAmountProps): ReactElement {
  if (cents !== undefined) return <AmountText cents={cents} variant={variant} color="heroText" />;
  return (
    <Text aria-hidden variant={variant} color="heroSecondaryText">
      $ —
    </Text>
  );
}
