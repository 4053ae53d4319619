import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ConsequenceListProps {
  items: readonly { icon: IconName; text: string }[];
}

/** Says what an action will do, before the user takes it. */
export function ConsequenceList({ items }: ConsequenceListProps): ReactElement {
  return (
    <Card style={styles.card}>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <Icon name={icon} color="secondaryText" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  item: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
