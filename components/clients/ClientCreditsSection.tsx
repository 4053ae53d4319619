import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { PRODUCT_LABELS, STAGE_TONES } from '@/constants/labels';
import type { ClientDetail } from '@/lib/api/generated';

import { CreditSummaryCard } from './CreditSummaryCard';

export function ClientCreditsSection({ client }: { client: ClientDetail }): ReactElement {
  const requireOnline = useRequireOnline();
  const hasCredits = client.credits.length > 0;

  return (
    <>
      <SectionHeader title="Créditos" count={hasCredits ? client.credits.length : undefined} />
      {!hasCredits && (
        <Text color="secondaryText">
          Aún no tiene solicitudes. Crea una para pedirle sus documentos.
        </Text>
      )}
      {client.credits.map((credit) => (
        <CreditSummaryCard
          key={credit.id}
          leading={<IconTile icon="home-outline" tone={STAGE_TONES[credit.stage]} />}
          title={credit.bankName}
          caption={PRODUCT_LABELS[credit.product]}
          credit={credit}
          onPress={() => router.push(`/credits/${credit.id}`)}
        />
      ))}
      <Button
        variant={hasCredits ? 'secondary' : 'primary'}
        icon="add"
        label="Nueva solicitud de crédito"
        onPress={requireOnline(() => router.push(`/sheets/credit-form?clientId=${client.id}`))}
      />
    </>
  );
}
