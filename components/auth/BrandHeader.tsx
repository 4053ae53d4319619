import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';

export function BrandHeader({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <View style={styles.header}>
      <BrandMark />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingBottom: SPACING.xl },
  title: { marginTop: SPACING.md },
});
