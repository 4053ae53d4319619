import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/lib/theme/useTheme';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A pulsing block that stands for content while it loads. */
export function Skeleton({ height, width, radius = SPACING.sm }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const prefersReducedMotion = useReducedMotion();
  const shape = { height, width, borderRadius: radius, backgroundColor: colors.border };
  return <Animated.View style={[shape, !prefersReducedMotion && PULSE]} />;
}
