import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { ImportField, ImportPreview } from '@/lib/api/generated';

function listAssumptions({ fieldMatches, summary }: ImportPreview): string[] {
  const { creditCount, signedCount, pendingRateCount } = summary;
  const isUnmatched = (field: ImportField): boolean =>
    fieldMatches.some((match) => match.field === field && match.columnIndex === null);
  return [
    isUnmatched('stage') &&
      creditCount > signedCount &&
      'Etapa: los créditos sin firma entran como Prospecto.',
    isUnmatched('signedCents') && signedCount > 0 && 'Monto firmado: usamos el solicitado.',
    isUnmatched('commissionRatePct') &&
      signedCount > pendingRateCount &&
      'Tasa de comisión: usamos la de cada banco.',
  ].filter((assumption) => assumption !== false);
}

/** States the defaults in use, since the file may have those columns under unknown headers. */
export function ImportAssumptions({ preview }: { preview: ImportPreview }): ReactElement | null {
  const assumptions = listAssumptions(preview);
  if (assumptions.length === 0) return null;
  return (
    <Notice
      title={
        assumptions.length === 1 ? 'No encontramos esta columna' : 'No encontramos estas columnas'
      }
      message={assumptions.join('\n')}
      action={{ label: 'Revisar columnas', onPress: () => router.push('/sheets/import-columns') }}
    />
  );
}
