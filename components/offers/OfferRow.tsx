import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { OfferResponse } from '@/lib/api/generated';
import { getToday } from '@/lib/domain/dates';
import { isExpired } from '@/lib/domain/offers';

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
      trailing={<OfferBadge offer={offer} />}
      onPress={onPress}
    />
  );
}

function OfferBadge({ offer }: { offer: OfferResponse }): ReactElement {
  if (offer.isChosen) return <Badge label="Elegida" tone="success" />;
  if (isExpired(offer, getToday())) return <Badge label="Vencida" tone="warning" />;
  return (
    <Badge label={OFFER_STATUS_LABELS[offer.status]} tone={OFFER_STATUS_TONES[offer.status]} />
  );
}
