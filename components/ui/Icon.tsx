import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { type ForegroundColor, useForegroundColor } from './foregroundColor';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** A decorative icon. The control or the text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useForegroundColor(color)} aria-hidden />;
}
