import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { Divider } from './Divider';

interface GroupedListItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a RowGroup's card, for virtualized lists, which render each row separately. */
export function GroupedListItem({ children, isFirst, isLast }: GroupedListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
