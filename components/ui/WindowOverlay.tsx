import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  children: ReactNode;
  /** Keeps VoiceOver from reading what is underneath. */
  isModal?: boolean;
}

/** Draws its children over the iOS sheets that are open when it mounts. Android sheets need no help. */
export function WindowOverlay({ children, isModal = false }: WindowOverlayProps): ReactElement {
  if (Platform.OS !== 'ios') return <>{children}</>;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  );
}
