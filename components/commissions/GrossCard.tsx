import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { CommissionResponse } from '@/lib/api/generated';
import { formatDate } from '@/lib/domain/dates';
import { formatCents, formatPercent } from '@/lib/domain/money';

interface GrossCardProps {
  commission: CommissionResponse;
  /** The actions that the user may take. */
  children?: ReactNode;
}

export function getGrossLabel({ isEstimate }: CommissionResponse): string {
  return isEstimate ? 'Comisión estimada' : 'Comisión bruta';
}

export function GrossCard({ commission, children }: GrossCardProps): ReactElement {
  const { grossCents, collectedAt, isEstimate } = commission;
  return (
    <Card>
      <View>
        <Row>
          <Text variant="caption" color="secondaryText">
            {getGrossLabel(commission)}
          </Text>
          {collectedAt !== null && (
            <Badge label={`Cobrada el ${formatDate(collectedAt)}`} tone="success" />
          )}
          {collectedAt === null && grossCents !== null && !isEstimate && (
            <Badge label="Por cobrar" tone="warning" />
          )}
        </Row>
        {grossCents === null ? (
          <Text variant="subtitle" color="warning">
            Tasa pendiente
          </Text>
        ) : (
          <AmountText cents={grossCents} variant="title" />
        )}
        <Text variant="caption" color="secondaryText">
          {describeCalculation(commission)}
        </Text>
      </View>
      {children}
    </Card>
  );
}

function describeCalculation({ ratePct, baseCents, isEstimate }: CommissionResponse): string {
  if (ratePct !== null) {
    const base = `${formatCents(baseCents)} ${isEstimate ? 'solicitados' : 'firmados'}`;
    return `${formatPercent(ratePct)} de ${base}, antes de IVA.`;
  }
  return isEstimate
    ? 'Verás el estimado cuando un administrador fije la tasa de este banco.'
    : 'Esta comisión contará en Números cuando un administrador fije su tasa.';
}
