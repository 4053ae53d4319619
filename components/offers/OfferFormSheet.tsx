import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CreditQuerySheet } from '@/components/credits/CreditQuerySheet';
import { QuerySheet } from '@/components/ui/QuerySheet';
import { useBanks } from '@/lib/queries/banks';
import { useOffers } from '@/lib/queries/offers';

import { OfferForm } from './OfferForm';

const TITLE = 'Oferta del banco';

export function OfferFormSheet(): ReactElement {
  const { creditId, bankId } = useLocalSearchParams<{ creditId: string; bankId?: string }>();
  const offersQuery = useOffers(creditId);
  const banksQuery = useBanks();
  return (
    <CreditQuerySheet title={TITLE}>
      {(credit) => (
        <QuerySheet title={TITLE} query={offersQuery}>
          {(offers) => (
            <QuerySheet title={TITLE} query={banksQuery}>
              {(banks) => (
                <OfferForm
                  credit={credit}
                  savedOffer={offers.find((offer) => offer.bankId === bankId)}
                  availableBanks={banks.filter(
                    (bank) =>
                      (bank.active || bank.id === credit.bankId) &&
                      !offers.some((offer) => offer.bankId === bank.id),
                  )}
                />
              )}
            </QuerySheet>
          )}
        </QuerySheet>
      )}
    </CreditQuerySheet>
  );
}
