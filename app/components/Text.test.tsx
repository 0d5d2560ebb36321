import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

function renderText(text) {
  render(<Text>{text}</Text>);
  return screen.toJSON().children[0];
}

test('keeps a day on the line of its month', () => {
  expect(renderText('Yeni hak: 2 Şubat')).toBe('Yeni hak: 2\u00A0Şubat');
});

test('keeps a fractional count on the line of its unit', () => {
  expect(renderText('1.5 days')).toBe('1.5\u00A0days');
});

test('lets a line break after a year', () => {
  expect(renderText('2027 holidays')).toBe('2027 holidays');
});

test('lets a line break after the kuruş of a long amount', () => {
  expect(renderText('₺73,729.87 for')).toBe('₺73,729.87 for');
});
