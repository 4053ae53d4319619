import type { Tone } from '@/constants/palette';
import type { OfferStatus } from '@/lib/api/generated';

export const OFFER_STATUS_LABELS: Record<OfferStatus, string> = {
  sent: 'Enviada',
  authorized: 'Autorizada',
  declined: 'Declinada',
};

export const OFFER_STATUS_TONES: Record<OfferStatus, Tone> = {
  sent: 'neutral',
  authorized: 'info',
  declined: 'danger',
};
