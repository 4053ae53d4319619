import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/spacing';

import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

/** The skeleton of a RowGroup of ListRows. */
export function RowsSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={SIZES.tile} height={SIZES.tile} radius={RADII.input} />
          <View style={styles.texts}>
            <Skeleton width="65%" height={14} />
            <Skeleton width="40%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  texts: { flex: 1, gap: SPACING.sm },
});
