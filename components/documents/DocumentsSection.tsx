import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PortalLinkCard } from '@/components/portal-links/PortalLinkCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import type { CreditDetail } from '@/lib/api/generated';
import { isChecklistComplete, isWaitingForClient } from '@/lib/domain/documents';

import { ChecklistGroups } from './checklist/ChecklistGroups';
import { PackageRow } from './package/PackageRow';

export function DocumentsSection({ credit }: { credit: CreditDetail }): ReactElement {
  const requireOnline = useRequireOnline();
  const isComplete = isChecklistComplete(credit.documents);
  const showsLinkFirst = isWaitingForClient(credit.documents);
  const isEmpty = credit.documents.length === 0;

  return (
    <>
      {isComplete && <PackageRow credit={credit} />}
      {isEmpty && (
        <EmptyState
          icon="documents-outline"
          title="Este crédito no tiene documentos"
          hint={credit.isEditable ? 'Agrega los que vas a pedirle a tu cliente.' : undefined}
        />
      )}
      {showsLinkFirst && <PortalLinkCard credit={credit} />}
      <ChecklistGroups credit={credit} />
      {!showsLinkFirst && <PortalLinkCard credit={credit} />}
      {!isComplete && !isEmpty && <PackageRow credit={credit} />}
      {credit.isEditable && (
        <RowGroup>
          <ListRow
            title="Agregar documento"
            leading={<IconTile icon="add" tone="neutral" />}
            onPress={requireOnline(() =>
              router.push(`/sheets/document-form?creditId=${credit.id}`),
            )}
          />
          <ListRow
            title={credit.coBorrowerName === null ? 'Agregar coacreditado' : 'Editar coacreditado'}
            caption={credit.coBorrowerName}
            leading={<IconTile icon="people-outline" tone="neutral" />}
            onPress={requireOnline(() =>
              router.push(`/sheets/co-borrower-form?creditId=${credit.id}`),
            )}
          />
        </RowGroup>
      )}
    </>
  );
}
