import { BigNumber } from 'bignumber.js';
import { z } from 'zod';

import type { CalendarDate } from './dates';
import { amountField, createPercentField, makeOptional } from './fields';
import { estimateLoan, type LoanEstimate } from './loan';

export const OFFER_STATUSES = ['sent', 'authorized', 'declined'] as const;

export interface OfferTerms {
  authorizedCents: number | null;
  annualRatePct: string | null;
  catPct: string | null;
  expiresOn: CalendarDate | null;
}

export type ComparedOffer<Offer = OfferTerms> = Offer &
  LoanEstimate & { authorizedCents: number; annualRatePct: string; hasExpired: boolean };

export type OfferMetric = 'monthlyPaymentCents' | 'totalInterestCents' | 'annualRatePct' | 'catPct';

const bankIdField = z.string().min(1, 'Elige el banco.');

/** The terms are validated and sent only for an authorized offer. */
export const offerSchema = z
  .object({
    bankId: z.string(),
    status: z.enum(OFFER_STATUSES),
    authorizedCents: z.string(),
    annualRatePct: z.string(),
    catPct: z.string(),
    expiresOn: z.string(),
  })
  .transform((values): unknown => values)
  .pipe(
    z.discriminatedUnion('status', [
      z.object({ bankId: bankIdField, status: z.enum(['sent', 'declined']) }),
      z.object({
        bankId: bankIdField,
        status: z.literal('authorized'),
        authorizedCents: amountField,
        annualRatePct: createPercentField(),
        catPct: makeOptional(createPercentField()),
        expiresOn: makeOptional(z.string()),
      }),
    ]),
  );

/** Returns the authorized offers with their estimates, by ascending rate, the expired ones last. */
export function compareOffers<Offer extends OfferTerms>(
  offers: Offer[],
  termYears: number,
  today: CalendarDate,
): ComparedOffer<Offer>[] {
  return offers
    .flatMap((offer) => {
      const { authorizedCents, annualRatePct } = offer;
      if (authorizedCents === null || annualRatePct === null) return [];
      const estimate = estimateLoan({ principalCents: authorizedCents, annualRatePct, termYears });
      const hasExpired = isExpired(offer, today);
      return [{ ...offer, ...estimate, authorizedCents, annualRatePct, hasExpired }];
    })
    .sort(
      (first, second) =>
        Number(first.hasExpired) - Number(second.hasExpired) ||
        Number(first.annualRatePct) - Number(second.annualRatePct),
    );
}

export function haveSameAmount(offers: ComparedOffer[]): boolean {
  return new Set(offers.map((offer) => offer.authorizedCents)).size <= 1;
}

/** A smaller loan costs less by itself, so payment and interest rank only between equal amounts. */
export function isLowest(
  offer: ComparedOffer,
  offers: ComparedOffer[],
  metric: OfferMetric,
): boolean {
  const dependsOnAmount = metric === 'monthlyPaymentCents' || metric === 'totalInterestCents';
  const value = offer[metric];
  if (value === null || !offers.includes(offer)) return false;
  if (dependsOnAmount && !haveSameAmount(offers)) return false;
  const values = offers.flatMap((other) => other[metric] ?? []);
  return BigNumber.min(...values).isEqualTo(value) && BigNumber.max(...values).isGreaterThan(value);
}

export function isExpired({ expiresOn }: OfferTerms, today: CalendarDate): boolean {
  return expiresOn !== null && expiresOn < today;
}
