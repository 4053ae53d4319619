import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OffersSummaryRow } from '@/components/offers/OffersSummaryRow';
import { getDisplayableData, QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackScreen } from '@/components/ui/StackScreen';
import { RADII, SIZES } from '@/constants/spacing';
import type { Stage } from '@/lib/api/generated';
import { formatCreditName } from '@/lib/domain/creditText';
import { useCredit } from '@/lib/queries/credits';
import { useRefreshScreen } from '@/lib/queries/useRefreshScreen';

import { CreditFooter } from './CreditFooter';
import { CreditHero } from './CreditHero';
import { CreditMenu } from './CreditMenu';
import { CreditSections } from './CreditSections';

/** The stages in which a bank is being chosen. In the others, the menu leads to the offers. */
const OFFER_STAGES: Stage[] = ['prospecto', 'enviado_banco', 'autorizado', 'rechazado'];

export function CreditDetailScreen(): ReactElement {
  const { creditId } = useLocalSearchParams<{ creditId: string }>();
  const creditQuery = useCredit(creditId);
  const refreshScreen = useRefreshScreen();
  const loadedCredit = getDisplayableData(creditQuery);
  const skeleton = (
    <>
      <Skeleton height={172} radius={RADII.hero} />
      <Skeleton height={SIZES.touchTarget} radius={RADII.segmentedControl} />
      <RowsSkeleton />
    </>
  );

  return (
    <StackScreen
      title={loadedCredit?.clientName ?? 'Crédito'}
      subtitle={loadedCredit && formatCreditName(loadedCredit)}
      actions={loadedCredit && <CreditMenu credit={loadedCredit} />}
      footer={loadedCredit?.isEditable && <CreditFooter credit={loadedCredit} />}
      onRefresh={refreshScreen}
    >
      <QueryBoundary query={creditQuery} skeleton={skeleton}>
        {(credit) => (
          <>
            <CreditHero credit={credit} />
            {OFFER_STAGES.includes(credit.stage) && <OffersSummaryRow credit={credit} />}
            <CreditSections credit={credit} />
          </>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
