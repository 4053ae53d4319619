import type { ReactElement, ReactNode } from 'react';

import { closeScreen } from './closeScreen';
import { IconButton } from './IconButton';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { ScreenTitles, type ScreenTitlesProps } from './ScreenTitles';

interface StackScreenProps extends ScreenBodyProps, ScreenTitlesProps {
  actions?: ReactNode;
  onBack?: () => void;
}

/** The scaffold of a pushed screen: a back button, titles, actions and an optional footer. */
export function StackScreen({
  title,
  subtitle,
  actions,
  onBack = closeScreen,
  ...bodyProps
}: StackScreenProps): ReactElement {
  return (
    <ScreenFrame
      leading={<IconButton icon="chevron-back" label="Regresar" onPress={onBack} />}
      titles={<ScreenTitles title={title} subtitle={subtitle} />}
      actions={actions}
    >
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}
