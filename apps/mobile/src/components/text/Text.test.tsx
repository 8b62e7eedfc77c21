import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { PALETTES } from '../../theme';
import { Heading } from './Heading';
import { Text } from './Text';

const getStyle = (text) => StyleSheet.flatten(screen.getByText(text).props.style);

it('keeps the weight of a title whose script the bundled font lacks', () => {
  render(<Text variant="title">Стриж</Text>);

  expect(getStyle('Стриж')).toMatchObject({ fontWeight: 700 });
  expect(getStyle('Стриж').fontFamily).toBeUndefined();
});

it('gives nested text the line height of its parent’s script', () => {
  render(
    <Text>
      رابط <Text>example.org</Text>
    </Text>,
  );

  expect(getStyle('example.org').lineHeight).toBe(getStyle('رابط example.org').lineHeight);
});

// Android aligns a paragraph by its first fragment.
it('does not override the parent’s alignment in nested text', () => {
  render(
    <Text align="center">
      <Text>Kite</Text> invited you
    </Text>,
  );

  expect(getStyle('Kite').textAlign).toBeUndefined();
});

it.each([
  ['Pair.', '.'],
  ['¿Borrar todo?', '?'],
  ['محو كل شيء؟', '؟'],
])('colours the trailing mark of the heading "%s"', (text, mark) => {
  render(<Heading>{text}</Heading>);

  expect(screen.getByText(mark)).toHaveStyle({ color: PALETTES.brand.textAccent });
});
