import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { CreditDetail } from '@/lib/api/generated';
import { useIsAdmin } from '@/lib/session/useSession';

import { CommissionActions } from './CommissionActions';
import { GrossCard } from './GrossCard';
import { ShareList } from './ShareList';

export function CommissionSection({ credit }: { credit: CreditDetail }): ReactElement {
  const { id, commission } = credit;
  const isAdmin = useIsAdmin();
  const requireOnline = useRequireOnline();
  const editAction = {
    label: 'Editar',
    'aria-label': 'Editar reparto',
    onPress: requireOnline(() => router.push(`/sheets/commission-split?creditId=${id}`)),
  };
  return (
    <>
      <GrossCard commission={commission}>
        {isAdmin && <CommissionActions creditId={id} commission={commission} />}
      </GrossCard>
      <SectionHeader title="Reparto" action={commission.canEditSplit ? editAction : undefined} />
      <ShareList shares={commission.shares} />
      {!commission.canEditSplit && (
        <Text variant="caption" color="secondaryText" align="center">
          {commission.collectedAt === null
            ? 'Solo un administrador puede cambiar este reparto.'
            : 'Una comisión cobrada ya no admite cambios.'}
        </Text>
      )}
    </>
  );
}
