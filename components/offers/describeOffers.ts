import type { OfferResponse } from '@/lib/api/generated';
import { formatDate, getToday } from '@/lib/domain/dates';
import { formatPercent } from '@/lib/domain/money';
import { isExpired } from '@/lib/domain/offers';
import { formatCount, joinCaption } from '@/lib/domain/text';

/** "10.1% · Vence el 30 de junio", or nothing for an offer that is not authorized. */
export function describeTerms(offer: OfferResponse): string {
  const verb = isExpired(offer, getToday()) ? 'Venció' : 'Vence';
  return joinCaption(
    offer.annualRatePct !== null && formatPercent(offer.annualRatePct),
    offer.expiresOn !== null && `${verb} el ${formatDate(offer.expiresOn)}`,
  );
}

export function describeOffers(offers: OfferResponse[]): string {
  if (offers.length === 0) return 'Envía el expediente a varios y compara';
  const chosenOffer = offers.find((offer) => offer.isChosen);
  if (chosenOffer) return joinCaption(chosenOffer.bankName, describeTerms(chosenOffer));
  const authorizedCount = offers.filter((offer) => offer.status === 'authorized').length;
  return joinCaption(
    formatCount(offers.length, 'banco'),
    authorizedCount > 0 && formatCount(authorizedCount, 'oferta autorizada', 'ofertas autorizadas'),
  );
}
