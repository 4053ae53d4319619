import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { QuerySheet } from '@/components/ui/QuerySheet';
import type { CreditDetail } from '@/lib/api/generated';
import { useCredit } from '@/lib/queries/credits';

interface CreditQuerySheetProps {
  title: string;
  children: (credit: CreditDetail) => ReactNode;
}

/** A QuerySheet over the credit that the route's `creditId` names. */
export function CreditQuerySheet({ title, children }: CreditQuerySheetProps): ReactElement {
  const { creditId } = useLocalSearchParams<{ creditId: string }>();
  return (
    <QuerySheet title={title} query={useCredit(creditId)}>
      {children}
    </QuerySheet>
  );
}
