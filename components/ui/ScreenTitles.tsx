import type { ReactElement } from 'react';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

import { Text } from './Text';

export interface ScreenTitlesProps {
  title: string;
  subtitle?: string;
}

/** The title and subtitle of a pushed screen or a sheet. */
export function ScreenTitles({ title, subtitle }: ScreenTitlesProps): ReactElement {
  const limits = { numberOfLines: 2, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };
  return (
    <>
      {title !== '' && (
        <Text role="heading" variant="heading" {...limits}>
          {title}
        </Text>
      )}
      {Boolean(subtitle) && (
        <Text variant="caption" color="secondaryText" {...limits}>
          {subtitle}
        </Text>
      )}
    </>
  );
}
