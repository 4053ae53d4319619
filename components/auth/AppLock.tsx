import { type ReactElement, useEffect } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';

import { WindowOverlay } from '@/components/ui/WindowOverlay';
import { useDevice } from '@/lib/device/DeviceContext';
import { setAuthenticated, useIsLockEnabled, useLockStore } from '@/lib/session/lockStore';
import { useSession } from '@/lib/session/useSession';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

import { LockScreen } from './LockScreen';

/** Long enough to take a photo or send a link by WhatsApp without unlocking again. */
export const LOCK_TIMEOUT_MS = 60_000;

/** Covers the app at launch and after an absence, for a user who turned the biometric lock on. */
export function AppLock(): ReactElement | null {
  const styles = useStyles();
  const { appState, appSwitcher } = useDevice();
  const userId = useSession((session) => session.user?.id);
  const isEnabled = useIsLockEnabled(userId);
  const { isAuthenticated, isHydrated } = useLockStore();

  // The only way out of the signed-out state is a password, which proves as much as a fingerprint.
  useEffect(() => {
    if (userId === undefined && isHydrated) setAuthenticated(true);
  }, [userId, isHydrated]);

  useEffect(() => {
    if (!isEnabled) return;
    let backgroundedAt: number | null = null;
    const unsubscribe = appState.subscribe((isForeground) => {
      if (!isForeground) {
        backgroundedAt = Date.now();
      } else if (backgroundedAt !== null) {
        const elapsedMs = Date.now() - backgroundedAt;
        // A negative value means that the clock was set back.
        if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) setAuthenticated(false);
      }
    });
    void appSwitcher.setContentHidden(true);
    return () => {
      unsubscribe();
      void appSwitcher.setContentHidden(false);
    };
  }, [isEnabled, appState, appSwitcher]);

  if (!isHydrated) return <View style={styles.cover} />;
  if (!isEnabled || isAuthenticated) return null;

  // iOS cannot present a Modal over an open sheet; Android can cover an open dialog with nothing else.
  return Platform.OS === 'ios' ? (
    <WindowOverlay isModal>
      <View style={styles.cover}>
        <LockScreen />
      </View>
    </WindowOverlay>
  ) : (
    <View style={styles.cover}>
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        aria-label="Bloqueo"
        onRequestClose={BackHandler.exitApp}
      >
        <LockScreen />
      </Modal>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
