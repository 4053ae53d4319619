import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CommissionSection } from '@/components/commissions/CommissionSection';
import { DocumentsSection } from '@/components/documents/DocumentsSection';
import { HistorySection } from '@/components/history/HistorySection';
import { CreditTasksSection } from '@/components/tasks/CreditTasksSection';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { CreditDetail } from '@/lib/api/generated';

const SECTIONS = [
  { value: 'documents', label: 'Documentos', Content: DocumentsSection },
  { value: 'tasks', label: 'Tareas', Content: CreditTasksSection },
  { value: 'commission', label: 'Comisión', Content: CommissionSection },
  { value: 'history', label: 'Historial', Content: HistorySection },
] as const;

export function CreditSections({ credit }: { credit: CreditDetail }): ReactElement {
  const params = useLocalSearchParams<{ section?: string }>();
  const { value, Content } =
    SECTIONS.find((section) => section.value === params.section) ?? SECTIONS[0];

  return (
    <>
      <SegmentedControl
        label="Secciones del crédito"
        options={SECTIONS}
        value={value}
        onChange={(section) => router.setParams({ section })}
      />
      <Content credit={credit} />
    </>
  );
}
