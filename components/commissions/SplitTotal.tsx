import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPLIT_TOTAL_PCT, sumSharePcts } from '@/lib/domain/commission';
import { formatPercent } from '@/lib/domain/money';

export function SplitTotal({ sharePcts }: { sharePcts: string[] }): ReactElement {
  const totalPct = sumSharePcts(sharePcts);
  const excessPct = totalPct.minus(SPLIT_TOTAL_PCT);
  const difference = formatPercent(excessPct.abs().toFixed());
  return (
    <Row>
      <Text variant="bodyStrong" aria-live="polite">
        Total: {formatPercent(totalPct.toFixed())}
      </Text>
      {excessPct.isZero() ? (
        <Badge label="Completo" tone="success" />
      ) : (
        <Badge
          label={`${excessPct.isNegative() ? 'Falta' : 'Sobra'} ${difference}`}
          tone="danger"
        />
      )}
    </Row>
  );
}
