import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { closeScreen } from './closeScreen';
import { IconButton } from './IconButton';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { ScreenTitles, type ScreenTitlesProps } from './ScreenTitles';

export type SheetProps = ScreenBodyProps & ScreenTitlesProps;

/** The scaffold of a route under `sheets/`. Forms use `form/FormSheet`, which builds on it. */
export function Sheet({ title, subtitle, ...bodyProps }: SheetProps): ReactElement {
  return (
    <ScreenFrame
      // An iOS sheet starts below the status bar and needs room for its grabber only.
      topInset={Platform.OS === 'ios' ? SPACING.md : undefined}
      titles={<ScreenTitles title={title} subtitle={subtitle} />}
      actions={<IconButton icon="close" label="Cerrar" onPress={closeScreen} />}
    >
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}
