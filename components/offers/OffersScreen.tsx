import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { CreditDetail, OfferResponse } from '@/lib/api/generated';
import { useCredit } from '@/lib/queries/credits';
import { useOffers } from '@/lib/queries/offers';
import { useRefreshScreen } from '@/lib/queries/useRefreshScreen';

import { OfferComparison } from './OfferComparison';
import { OfferRow } from './OfferRow';

export function OffersScreen(): ReactElement {
  const { creditId } = useLocalSearchParams<{ creditId: string }>();
  const creditQuery = useCredit(creditId);
  const offersQuery = useOffers(creditId);
  const refreshScreen = useRefreshScreen();
  const openForm = useRequireOnline()((bankId?: string) =>
    router.push({ pathname: '/sheets/offer-form', params: { creditId, bankId } }),
  );

  function renderOffers(credit: CreditDetail, offers: OfferResponse[]): ReactElement {
    if (offers.length === 0) {
      return (
        <EmptyState
          icon="git-compare-outline"
          title="Aún no hay ofertas"
          hint="Registra cada banco al que envíes el expediente. Cuando autoricen, aquí comparas sus mensualidades."
        />
      );
    }
    return (
      <>
        <OfferComparison credit={credit} offers={offers} />
        <SectionHeader title="Bancos" count={offers.length} />
        <RowGroup>
          {offers.map((offer) => (
            <OfferRow
              key={offer.bankId}
              offer={offer}
              onPress={credit.isEditable ? () => openForm(offer.bankId) : undefined}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <StackScreen
      title="Ofertas de bancos"
      subtitle={creditQuery.data?.clientName}
      onRefresh={refreshScreen}
      footer={
        creditQuery.data?.isEditable && (
          <Button label="Agregar oferta" icon="add" onPress={() => openForm()} />
        )
      }
    >
      <QueryBoundary query={creditQuery}>
        {(credit) => (
          <QueryBoundary query={offersQuery}>
            {(offers) => renderOffers(credit, offers)}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
