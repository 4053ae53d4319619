import type { ReactElement } from 'react';

import { HeroCard } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ImportSummary } from '@/lib/api/generated';
import { formatCount, joinCaption, joinList } from '@/lib/domain/text';

interface ImportTotalsProps {
  overline: string;
  summary: ImportSummary;
}

export function ImportTotals({ overline, summary }: ImportTotalsProps): ReactElement {
  const { clientCount, creditCount, signedCount, pendingRateCount } = summary;
  return (
    <>
      <HeroCard>
        <Text variant="caption" color="heroSecondaryText">
          {overline}
        </Text>
        <Text variant="display" color="heroText">
          {formatCount(clientCount, 'cliente')}
        </Text>
        <Text variant="caption" color="heroSecondaryText">
          {joinCaption(
            formatCount(creditCount, 'crédito'),
            signedCount > 0 && formatCount(signedCount, 'ya firmado'),
          )}
        </Text>
      </HeroCard>
      {pendingRateCount > 0 && (
        <Notice
          tone="warning"
          title={`Tasa pendiente en ${formatCount(pendingRateCount, 'firma')}`}
          message={`No hay tasa de comisión en el archivo ni en Ajustes para ${joinList(summary.pendingRateBankNames)}. Esas comisiones no se suman hasta que tengan una.`}
        />
      )}
    </>
  );
}
