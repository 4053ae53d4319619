import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { ScreenTitles, type ScreenTitlesProps } from './ScreenTitles';

/** A panel as tall as its content, for short choices. Text inputs belong in a FormSheet. */
export function BottomSheet({
  title,
  subtitle,
  children,
  ...overlayProps
}: OverlayProps & ScreenTitlesProps): ReactElement {
  const styles = useStyles();
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + SPACING.lg };
  return (
    <Overlay label={title} placement="bottom" {...overlayProps}>
      <View style={styles.panel}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <ScreenTitles title={title} subtitle={subtitle} />
          </View>
          <IconButton icon="close" label="Cerrar" onPress={overlayProps.onClose} />
        </View>
        <ScrollView bounces={false} contentContainerStyle={[styles.content, bottomPadding]}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    maxHeight: '88%',
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
