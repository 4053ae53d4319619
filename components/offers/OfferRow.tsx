import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { OfferResponse } from '@/lib/api/generated';

import { describeTerms } from './describeOffers';
import { OFFER_STATUS_LABELS, OFFER_STATUS_TONES } from './offerLabels';

interface OfferRowProps {
  offer: OfferResponse;
  onPress: (() => void) | undefined;
}

export function OfferRow({ offer, onPress }: OfferRowProps): ReactElement {
  return (
    <ListRow
      title={offer.bankName}
      caption={offer.status === 'sent' ? 'Esperando respuesta' : describeTerms(offer)}
      trailing={
        offer.isChosen ? (
          <Badge label="Elegida" tone="success" />
        ) : (
          <Badge
            label={OFFER_STATUS_LABELS[offer.status]}
            tone={OFFER_STATUS_TONES[offer.status]}
          />
        )
      }
      onPress={onPress}
    />
  );
}
