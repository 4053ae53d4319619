import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/domain/text';
import { useBanks } from '@/lib/queries/banks';
import { useTeam } from '@/lib/queries/users';

import { isMissingRate } from './banks/isMissingRate';

/** The rows that only admins see. */
export function AgencySection(): ReactElement {
  const team = useTeam().data;
  const missingRateCount = useBanks().data?.filter(isMissingRate).length ?? 0;
  return (
    <>
      <SectionHeader title="Tu agencia" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="people-outline" tone="info" />}
          title="Usuarios"
          caption={team ? `${team.usedSeatCount} de ${team.seatLimit}` : 'Tu equipo'}
          onPress={() => router.push('/settings/users')}
        />
        <ListRow
          leading={<IconTile icon="flag-outline" />}
          title="Metas"
          caption="Por asesor y por mes"
          onPress={() => router.push('/settings/goals')}
        />
        <ListRow
          leading={<IconTile icon="business-outline" tone="warning" />}
          title="Bancos"
          caption={
            missingRateCount > 0 ? (
              <Text variant="caption" color="warning">
                {formatCount(missingRateCount, 'banco')} sin tasa
              </Text>
            ) : (
              'Tasas de comisión'
            )
          }
          onPress={() => router.push('/settings/banks')}
        />
        <ListRow
          leading={<IconTile icon="documents-outline" tone="info" />}
          title="Listas de documentos"
          caption="Lo que se pide en cada producto"
          onPress={() => router.push('/settings/templates')}
        />
        <ListRow
          leading={<IconTile icon="pie-chart-outline" />}
          title="Reparto de comisiones"
          caption="El que llevan los créditos nuevos"
          onPress={() => router.push('/settings/default-split')}
        />
        <ListRow
          leading={<IconTile icon="storefront-outline" tone="neutral" />}
          title="Datos de la agencia"
          caption="Nombre y aviso de privacidad"
          onPress={() => router.push('/sheets/agency-form')}
        />
        <ListRow
          leading={<IconTile icon="cloud-upload-outline" tone="neutral" />}
          title="Importar clientes"
          caption="Desde Excel o CSV"
          onPress={() => router.push('/import')}
        />
      </RowGroup>
    </>
  );
}
