import * as Haptics from 'expo-haptics';

import type { HapticFeedback, HapticsAdapter } from '../types';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics: HapticsAdapter = {
  play(feedback) {
    PLAYERS[feedback]().catch((error: unknown) => {
      console.warn(`Failed to play haptic feedback "${feedback}"`, error);
    });
  },
};
