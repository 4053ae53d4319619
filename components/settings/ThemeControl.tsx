import type { ReactElement } from 'react';

import type { Option } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type ThemePreference, useThemeStore } from '@/lib/theme/themeStore';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'Automático' },
  { value: 'light', label: 'Claro' },
  { value: 'dark', label: 'Oscuro' },
];

export function ThemeControl(): ReactElement {
  const { preference, setPreference } = useThemeStore();
  return (
    <SegmentedControl
      label="Tema"
      options={THEME_OPTIONS}
      value={preference}
      onChange={setPreference}
    />
  );
}
