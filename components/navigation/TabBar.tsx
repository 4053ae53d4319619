import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTabBarOffset } from '@/components/ui/useTabBarOffset';
import { SIZES, SPACING } from '@/constants/spacing';
import { useDevice } from '@/lib/device/DeviceContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useTheme } from '@/lib/theme/useTheme';

import { QuickActionsButton } from './QuickActionsButton';

const TABS = [
  { routeName: 'index', label: 'Hoy', icon: 'today' },
  { routeName: 'clients', label: 'Clientes', icon: 'people' },
  { routeName: 'reports', label: 'Números', icon: 'stats-chart' },
  { routeName: 'settings', label: 'Ajustes', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { haptics } = useDevice();
  const bottomPadding = { paddingBottom: useTabBarOffset() };

  function openTab(routeName: string): void {
    const route = state.routes.find((candidate) => candidate.name === routeName);
    if (!route) return;
    haptics.play('light');
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  function renderTab({ routeName, label, icon }: (typeof TABS)[number]): ReactElement {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'success' : 'secondaryText';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => openTab(routeName)}
        style={styles.tab}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        <Text variant="label" color={color} allowFontScaling={false}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.container, bottomPadding]}>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.bar}>
        {Platform.OS === 'ios' && <BlurView intensity={80} tint={scheme} style={styles.backdrop} />}
        <View style={[styles.backdrop, styles.surface]} />
        {TABS.slice(0, 2).map(renderTab)}
        <View style={styles.actionGap} />
        {TABS.slice(2).map(renderTab)}
      </View>
      <QuickActionsButton />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The top padding keeps the raised button inside the bounds that receive touches.
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    pointerEvents: 'box-none',
  },
  // Separates the bar from the cards that scroll under it, which have the same colour.
  fade: { ...StyleSheet.absoluteFill, top: -SPACING.xxl, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    height: SIZES.tabBar,
    paddingHorizontal: SPACING.xs,
    borderRadius: SIZES.tabBar / 2,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  backdrop: { ...StyleSheet.absoluteFill, borderRadius: SIZES.tabBar / 2, overflow: 'hidden' },
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    opacity: Platform.OS === 'ios' ? 0.75 : 1,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  actionGap: { width: SIZES.tabBarAction + SPACING.sm },
}));
