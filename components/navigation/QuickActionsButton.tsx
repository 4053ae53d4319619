import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { BRAND_COLORS } from '@/constants/palette';
import { SIZES } from '@/constants/spacing';
import { useDevice } from '@/lib/device/DeviceContext';

const CREATE_ACTIONS: SheetAction[] = [
  {
    label: 'Nuevo cliente',
    caption: 'Basta su nombre y teléfono',
    icon: 'person-add-outline',
    onPress: () => router.push('/sheets/client-form'),
  },
  {
    label: 'Nueva solicitud de crédito',
    caption: 'Banco, monto y plazo',
    icon: 'home-outline',
    tone: 'info',
    onPress: () => router.push('/sheets/credit-form'),
  },
  {
    label: 'Nueva tarea',
    caption: 'Un pendiente con fecha',
    icon: 'checkmark-circle-outline',
    tone: 'warning',
    onPress: () => router.push('/sheets/task-form'),
  },
  {
    label: 'Agendar sesión',
    caption: 'Una videollamada con un cliente',
    icon: 'videocam-outline',
    tone: 'info',
    onPress: () => router.push('/sheets/meeting-form'),
  },
];

const SIMULATOR_ACTION: SheetAction = {
  label: 'Simulador',
  caption: 'Calcula una mensualidad',
  icon: 'calculator-outline',
  tone: 'neutral',
  onPress: () => router.push('/simulator'),
};

/** The raised button in the centre of the tab bar, with the sheet that it opens. */
export function QuickActionsButton(): ReactElement {
  const { haptics } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const requireOnline = useRequireOnline();
  const createActions = CREATE_ACTIONS.map((action) => ({
    ...action,
    onPress: requireOnline(action.onPress),
  }));

  function openSheet(): void {
    haptics.play('light');
    setIsOpen(true);
  }

  return (
    <>
      <Touchable aria-label="Acciones rápidas" onPress={openSheet} style={styles.button}>
        <LinearGradient colors={BRAND_COLORS.gradient} style={styles.circle}>
          <Icon name="add" size={28} color="heroText" />
        </LinearGradient>
      </Touchable>
      <ActionSheet
        title="¿Qué quieres hacer?"
        actions={[...createActions, SIMULATOR_ACTION]}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    borderRadius: SIZES.tabBarAction / 2,
    boxShadow: `0 6px 16px ${BRAND_COLORS.glow}`,
  },
  circle: {
    width: SIZES.tabBarAction,
    height: SIZES.tabBarAction,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.tabBarAction / 2,
    borderWidth: 1.5,
    borderColor: BRAND_COLORS.outline,
  },
});
