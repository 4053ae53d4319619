import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AmountText } from '@/components/ui/AmountText';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { ReportCredit, ReportFigure } from '@/lib/api/generated';
import { formatShortDate } from '@/lib/domain/dates';
import { joinCaption } from '@/lib/domain/text';

import { FIGURE_LABELS } from './figures';

interface FigureCreditRowProps {
  credit: ReportCredit;
  figure: ReportFigure;
}

export function FigureCreditRow({ credit, figure }: FigureCreditRowProps): ReactElement {
  const { creditId, clientName, bankName, brokerName, signedAt, isCollected, amountCents } = credit;
  const openCredit = creditId
    ? () => router.push(`/credits/${creditId}?section=commission`)
    : undefined;
  return (
    <ListRow
      title={clientName ?? `Crédito de ${brokerName}`}
      titleColor={clientName === null ? 'secondaryText' : 'text'}
      caption={joinCaption(
        bankName,
        formatShortDate(signedAt),
        figure !== 'signed' && isCollected && 'Cobrada',
      )}
      trailing={
        amountCents === null ? (
          <Badge label={FIGURE_LABELS.pending_rate} tone="warning" />
        ) : (
          <AmountText cents={amountCents} />
        )
      }
      onPress={openCredit}
    />
  );
}
