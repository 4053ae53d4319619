import type { ReactElement, ReactNode } from 'react';

import { SIZES, SPACING } from '@/constants/spacing';

import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';
import { useTabBarOffset } from './useTabBarOffset';

interface TabScreenProps extends Omit<ScreenBodyProps, 'footer'> {
  title: string;
  /** A caption above the title. */
  overline?: string;
  actions?: ReactNode;
}

/** The scaffold of the four tabs: a large title, and content that pads past the tab bar. */
export function TabScreen({
  title,
  overline,
  actions,
  ...bodyProps
}: TabScreenProps): ReactElement {
  const bottomInset = useTabBarOffset() + SIZES.tabBar + SPACING.md;
  const titles = (
    <>
      {overline !== undefined && (
        <Text variant="caption" color="secondaryText">
          {overline}
        </Text>
      )}
      <Text role="heading" variant="title" numberOfLines={2}>
        {title}
      </Text>
    </>
  );
  return (
    <ScreenFrame titles={titles} actions={actions}>
      <ScreenBody bottomInset={bottomInset} {...bodyProps} />
    </ScreenFrame>
  );
}
