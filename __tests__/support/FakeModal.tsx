import { createElement, useEffect, useRef } from 'react';
import { Platform, type ModalProps } from 'react-native';

export default function FakeModal({ visible = true, ...props }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') {
      props.onDismiss?.();
    }
    wasVisible.current = visible;
  });
  return visible ? createElement('Modal', props) : null;
}
