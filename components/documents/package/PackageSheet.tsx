import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CreditQuerySheet } from '@/components/credits/CreditQuerySheet';
import { Badge } from '@/components/ui/Badge';
import { closeScreen } from '@/components/ui/closeScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CreditDetail, DocumentRequirementResponse } from '@/lib/api/generated';
import { formatItemLabel, getExpiryState, isApplicable } from '@/lib/domain/documents';
import { formatCount, joinList, pluralize } from '@/lib/domain/text';

import { getRequirementPresentation } from '../presentation';
import { getViewerHref } from '../requirementScope';
import { PackageFooter } from './PackageFooter';

const TITLE = 'Expediente para el banco';

export function PackageSheet(): ReactElement {
  return (
    <CreditQuerySheet title={TITLE}>
      {(credit) => <PackageSummary credit={credit} />}
    </CreditQuerySheet>
  );
}

function countApprovedPages({ files }: DocumentRequirementResponse): number {
  return files.reduce((sum, file) => sum + (file.status === 'approved' ? file.pageCount : 0), 0);
}

function PackageSummary({ credit }: { credit: CreditDetail }): ReactElement {
  const requirements = credit.documents.filter(isApplicable);
  const included = requirements.filter((item) => countApprovedPages(item) > 0);
  const unfinished = requirements.filter(({ status }) => status !== 'approved');
  const expired = included.filter(
    (item) => credit.isEditable && getExpiryState(item) === 'expired',
  );
  const pageCount = included.reduce((sum, item) => sum + countApprovedPages(item), 0);

  function openItem(requirement: DocumentRequirementResponse): void {
    closeScreen();
    router.push(getViewerHref({ credit, requirement }));
  }

  if (included.length === 0) {
    return (
      <Sheet title={TITLE} subtitle={credit.clientName}>
        <EmptyState
          icon="briefcase-outline"
          title="Aún no hay documentos aprobados"
          hint="Los que apruebes se reúnen aquí en un solo PDF, con portada e índice."
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={TITLE} subtitle={credit.clientName} footer={<PackageFooter credit={credit} />}>
      {expired.length > 0 && (
        <Notice
          tone="danger"
          title={`Incluye ${formatCount(expired.length, 'documento vencido', 'documentos vencidos')}`}
          message={`El banco podría rechazar: ${joinList(expired.map(formatItemLabel))}.`}
        />
      )}
      {expired.length === 0 && unfinished.length === 0 && (
        <Notice
          tone="success"
          title="Expediente completo"
          message="Un solo PDF con portada, índice y marcadores, en el orden de la lista."
        />
      )}
      {unfinished.length > 0 && (
        <>
          <Notice
            tone="warning"
            title={`${pluralize(unfinished.length, 'Falta', 'Faltan')} ${formatCount(unfinished.length, 'documento')} por aprobar`}
            message="Solo entran los archivos aprobados. El índice le dice al banco qué queda pendiente."
          />
          <RowGroup>
            {unfinished.map((item) => (
              <ListRow
                key={item.id}
                title={formatItemLabel(item)}
                onPress={() => openItem(item)}
                caption={included.includes(item) && 'Entra incompleto'}
                trailing={<Badge {...getRequirementPresentation(credit, item)} />}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title="Contenido" caption={formatCount(pageCount, 'página')} />
      <RowGroup>
        {included.map((item) => (
          <ListRow
            key={item.id}
            onPress={() => openItem(item)}
            title={formatItemLabel(item)}
            trailing={
              <Text variant="caption" color="secondaryText">
                {formatCount(countApprovedPages(item), 'página')}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
