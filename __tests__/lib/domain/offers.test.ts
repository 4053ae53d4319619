import { buildOffer } from '@/__tests__/support/fixtures/offers';
import type { OfferResponse } from '@/lib/api/generated';
import { compareOffers, isLowest, type OfferMetric } from '@/lib/domain/offers';

const TODAY = '2027-01-21';

function listLowest(metric: OfferMetric, ...fields: Partial<OfferResponse>[]) {
  const offers = compareOffers(fields.map(buildOffer), 20, TODAY);
  return offers.map((offer) => isLowest(offer, offers, metric));
}

describe('compareOffers', () => {
  it('orders by the numeric rate', () => {
    const offers = ['10.10', '9.90'].map((annualRatePct) => buildOffer({ annualRatePct }));

    expect(compareOffers(offers, 20, TODAY).map((offer) => offer.annualRatePct)).toEqual([
      '9.90',
      '10.10',
    ]);
  });

  it('puts an expired offer last despite its lower rate', () => {
    const offers = [buildOffer({ annualRatePct: '9', expiresOn: '2027-01-20' }), buildOffer()];

    expect(compareOffers(offers, 20, TODAY).map((offer) => offer.hasExpired)).toEqual([
      false,
      true,
    ]);
  });

  it('leaves out an offer without terms', () => {
    const offer = buildOffer({ status: 'sent', authorizedCents: null, annualRatePct: null });

    expect(compareOffers([offer], 20, TODAY)).toEqual([]);
  });
});

describe('isLowest', () => {
  it('marks the lower payment for equal amounts', () => {
    expect(listLowest('monthlyPaymentCents', {}, { annualRatePct: '11' })).toEqual([true, false]);
  });

  it('does not reward a smaller loan for its lower payment', () => {
    expect(listLowest('monthlyPaymentCents', {}, { authorizedCents: 100 })).toEqual([false, false]);
  });

  it('marks nothing when all values are equal', () => {
    expect(listLowest('annualRatePct', {}, {})).toEqual([false, false]);
  });

  it('does not rank a CAT against a missing one', () => {
    expect(listLowest('catPct', {}, { catPct: null })).toEqual([false, false]);
  });
});
