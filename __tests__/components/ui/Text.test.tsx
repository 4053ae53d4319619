import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';

/** Half of what a 21-point line cuts from Cairo's height at 15 points. */
const BODY_OFFSET = Platform.OS === 'ios' ? 3.555 : 0;

function renderTextStyle(props: TextProps, fontScale = 1) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(<Text {...props}>Ángela</Text>);
  const style = StyleSheet.flatten(screen.getByText('Ángela').props.style);
  return { paddingTop: style.paddingVertical ?? 0, marginBottom: 0, ...style };
}

it('leaves room for the accent of a capital on iOS', () => {
  expect(renderTextStyle({}).paddingTop).toBeCloseTo(BODY_OFFSET);
});

it('takes no more height for that room', () => {
  const { paddingTop, marginBottom } = renderTextStyle({});
  expect(paddingTop + marginBottom).toBeCloseTo(0);
});

it('adds that room to the padding of its style', () => {
  const { paddingTop } = renderTextStyle({ style: { paddingVertical: 8 } });
  expect(paddingTop).toBeCloseTo(8 + BODY_OFFSET);
});

it('scales that room with the system text, up to the limit of the text', () => {
  expect(renderTextStyle({}, 3).paddingTop).toBeCloseTo(2 * BODY_OFFSET);
});

it('passes aria-live on as the native live region', () => {
  render(<Text aria-live="polite">Página 2</Text>);
  expect(screen.getByText('Página 2')).toHaveProp('accessibilityLiveRegion', 'polite');
});
