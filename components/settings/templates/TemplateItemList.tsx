import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/spacing';
import type { TemplateItemResponse } from '@/lib/api/generated';
import { formatCount, joinCaption } from '@/lib/domain/text';

import { TEMPLATE_GROUPS } from './templateGroups';

interface TemplateItemListProps {
  items: TemplateItemResponse[];
  isReordering: boolean;
  onOpen: (item: TemplateItemResponse) => void;
  onSwap: (first: TemplateItemResponse, second: TemplateItemResponse) => void;
}

export function TemplateItemList({
  items,
  isReordering,
  onOpen,
  onSwap,
}: TemplateItemListProps): ReactElement {
  function renderRow(
    item: TemplateItemResponse,
    index: number,
    groupItems: TemplateItemResponse[],
  ): ReactElement {
    const { label, hint, validityDays } = item;
    if (!isReordering) {
      const validity = validityDays !== null && `Vigencia de ${formatCount(validityDays, 'día')}`;
      return (
        <ListRow
          key={label}
          title={label}
          caption={joinCaption(hint, validity)}
          onPress={() => onOpen(item)}
        />
      );
    }

    const previousItem = groupItems[index - 1];
    const nextItem = groupItems[index + 1];
    const moveButtons = (
      <View style={styles.moveButtons}>
        <IconButton
          icon="arrow-up"
          label={`Subir ${label}`}
          disabled={!previousItem}
          onPress={() => previousItem && onSwap(item, previousItem)}
        />
        <IconButton
          icon="arrow-down"
          label={`Bajar ${label}`}
          disabled={!nextItem}
          onPress={() => nextItem && onSwap(item, nextItem)}
        />
      </View>
    );
    return <ListRow key={label} title={label} trailingControl={moveButtons} />;
  }

  return (
    <>
      {TEMPLATE_GROUPS.map((group) => {
        const groupItems = items.filter((item) => item.group === group.value);
        return (
          groupItems.length > 0 && (
            <Fragment key={group.value}>
              <SectionHeader title={group.label} count={groupItems.length} />
              <RowGroup>{groupItems.map(renderRow)}</RowGroup>
            </Fragment>
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', gap: SPACING.xs },
});
