import { FlashList } from '@shopify/flash-list';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, use } from 'react';

import { Badge } from '@/components/ui/Badge';
import { GroupedListItem } from '@/components/ui/GroupedListItem';
import { ListRow } from '@/components/ui/ListRow';
import { BottomPaddingContext } from '@/components/ui/ScreenBody';
import { StackScreen } from '@/components/ui/StackScreen';
import type { Tone } from '@/constants/palette';
import type { RowReport } from '@/lib/api/generated';
import { formatCount } from '@/lib/domain/text';

import { useImportDraft } from './importDraft';
import { ROW_CATEGORIES } from './RowCategories';
import { ShareSkippedRowsButton } from './ShareSkippedRowsButton';

export function ImportRowsScreen(): ReactElement {
  const params = useLocalSearchParams<{ category: string }>();
  const { draft } = useImportDraft();
  const category = ROW_CATEGORIES.find(({ name }) => name === params.category);
  if (!draft || !category) return <Redirect href="/import" />;

  const { summary } = draft.preview;
  const { items, totalCount } = summary[category.name];
  const isTruncated = items.length < totalCount;
  return (
    <StackScreen
      title={formatCount(totalCount, category.singular, category.plural)}
      subtitle={isTruncated ? `Primeras ${formatCount(items.length, 'fila')}` : category.caption}
      isScrollable={false}
      footer={category.name !== 'acceptedRows' && <ShareSkippedRowsButton summary={summary} />}
    >
      <RowList rows={items} tone={category.tone} />
    </StackScreen>
  );
}

function RowList({ rows, tone }: { rows: RowReport[]; tone: Tone }): ReactElement {
  const paddingBottom = use(BottomPaddingContext);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item, index }) => (
        <GroupedListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <ListRow
            title={item.clientName || 'Sin nombre'}
            caption={item.detail}
            trailing={<Badge label={`Fila ${item.rowNumber}`} tone={tone} />}
          />
        </GroupedListItem>
      )}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
