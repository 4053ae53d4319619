import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { CommissionResponse } from '@/lib/api/generated';

import { UndoCollectionButton } from './UndoCollectionButton';

interface CommissionActionsProps {
  creditId: string;
  commission: CommissionResponse;
}

/** What an admin can do next with a commission. */
export function CommissionActions({
  creditId,
  commission,
}: CommissionActionsProps): ReactElement | null {
  const openRoute = useRequireOnline()(router.push);
  const isRatePending = commission.ratePct === null;
  const openRateForm = (): void => openRoute(`/sheets/commission-rate?creditId=${creditId}`);

  if (commission.isEstimate) {
    if (!isRatePending) return null;
    return (
      <Button
        size="small"
        variant="secondary"
        label="Ir a las tasas de los bancos"
        onPress={() => openRoute('/settings/banks')}
      />
    );
  }
  if (isRatePending) return <Button size="small" label="Fijar tasa" onPress={openRateForm} />;
  if (commission.collectedAt !== null) return <UndoCollectionButton creditId={creditId} />;
  return (
    <ButtonRow>
      <Button size="small" variant="secondary" label="Cambiar tasa" onPress={openRateForm} />
      <Button
        size="small"
        label="Marcar cobrada"
        onPress={() => openRoute(`/sheets/commission-collection?creditId=${creditId}`)}
      />
    </ButtonRow>
  );
}
