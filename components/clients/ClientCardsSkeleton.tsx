import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII, SIZES, SPACING } from '@/constants/spacing';

const CARD_COUNT = 4;

export function ClientCardsSkeleton(): ReactElement[] {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} style={styles.card}>
      <Skeleton width={SIZES.tile} height={SIZES.tile} radius={RADII.pill} />
      <View style={styles.texts}>
        <Skeleton width="65%" height={14} />
        <Skeleton width="45%" height={10} />
        <Skeleton width="30%" height={20} radius={RADII.pill} />
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.sm },
});
