import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { StackScreen } from '@/components/ui/StackScreen';
import { PRODUCT_LABELS, PRODUCTS } from '@/constants/labels';
import type { Product } from '@/lib/api/generated';
import { formatCount } from '@/lib/domain/text';
import { useDocumentTemplates } from '@/lib/queries/documentTemplates';

const PRODUCT_ICONS: Record<Product, IconName> = {
  adquisicion: 'home-outline',
  liquidez: 'cash-outline',
  terreno: 'map-outline',
  construccion: 'construct-outline',
  mejora: 'trending-down-outline',
  cofinavit: 'layers-outline',
};

export function TemplatesScreen(): ReactElement {
  const query = useDocumentTemplates();
  return (
    <StackScreen title="Listas de documentos" subtitle="Una por producto" onRefresh={query.refetch}>
      <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={PRODUCTS.length} />}>
        {(templates) => (
          <>
            <RowGroup>
              {templates.map(({ product, items }) => (
                <ListRow
                  key={product}
                  leading={<IconTile icon={PRODUCT_ICONS[product]} tone="info" />}
                  title={PRODUCT_LABELS[product]}
                  caption={formatCount(items.length, 'documento')}
                  onPress={() => router.push(`/settings/templates/${product}`)}
                />
              ))}
            </RowGroup>
            <Notice
              tone="neutral"
              message="Cada solicitud nueva copia la lista de su producto. Los créditos que ya existen conservan la suya."
            />
          </>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
