import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { CreditDetail } from '@/lib/api/generated';
import { formatApprovalCount, isChecklistComplete } from '@/lib/domain/documents';

export function PackageRow({ credit }: { credit: CreditDetail }): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title="Expediente para el banco"
        caption={
          isChecklistComplete(credit.documents)
            ? 'Todo aprobado, en un solo PDF'
            : formatApprovalCount(credit.documents)
        }
        leading={<IconTile icon="briefcase-outline" />}
        onPress={() => router.push(`/sheets/document-package?creditId=${credit.id}`)}
      />
    </RowGroup>
  );
}
