import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ImportSummary } from '@/lib/api/generated';
import { formatCount } from '@/lib/domain/text';

import { ShareSkippedRowsButton } from './ShareSkippedRowsButton';

export const ROW_CATEGORIES = [
  {
    name: 'acceptedRows',
    singular: 'fila lista',
    plural: 'filas listas',
    caption: 'Con datos nuevos y correctos',
    icon: 'checkmark',
    tone: 'success',
  },
  {
    name: 'duplicateRows',
    singular: 'fila repetida',
    plural: 'filas repetidas',
    caption: 'No se vuelven a crear',
    icon: 'copy-outline',
    tone: 'info',
  },
  {
    name: 'invalidRows',
    singular: 'fila con error',
    plural: 'filas con errores',
    caption: 'Puedes corregir e importar después',
    icon: 'alert-circle-outline',
    tone: 'danger',
  },
] as const;

export function RowCategories({ summary }: { summary: ImportSummary }): ReactElement {
  return (
    <>
      <SectionHeader title="Filas" />
      <RowGroup>
        {ROW_CATEGORIES.filter(({ name }) => summary[name].totalCount > 0).map((category) => (
          <ListRow
            key={category.name}
            title={formatCount(
              summary[category.name].totalCount,
              category.singular,
              category.plural,
            )}
            caption={category.caption}
            leading={<IconTile icon={category.icon} tone={category.tone} />}
            onPress={() =>
              router.push({ pathname: '/import/rows', params: { category: category.name } })
            }
          />
        ))}
      </RowGroup>
      <ShareSkippedRowsButton summary={summary} />
    </>
  );
}
