import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { CreditDetail } from '@/lib/api/generated';
import { useOffers } from '@/lib/queries/offers';

import { describeOffers } from './describeOffers';

/** The way into a credit's offers. A closed credit that never had one shows nothing. */
export function OffersSummaryRow({ credit }: { credit: CreditDetail }): ReactElement | null {
  const offers = useOffers(credit.id).data;
  if (!credit.isEditable && !offers?.length) return null;
  return (
    <RowGroup>
      <ListRow
        title="Ofertas de bancos"
        caption={offers && describeOffers(offers)}
        leading={<IconTile icon="git-compare-outline" tone="info" />}
        onPress={() => router.push(`/credits/${credit.id}/offers`)}
      />
    </RowGroup>
  );
}
