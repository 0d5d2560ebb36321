import { render, screen } from '@testing-library/react-native';
import { DeviceDocumentPreview } from './DeviceDocumentPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebViewProps() {
  render(
    <DeviceDocumentPreview
      html="<p>Dilekçe</p>"
      accessibilityLabel="Letter"
      backgroundColor="white"
    />,
  );
  return screen.getByLabelText('Letter').props;
}

test('shows the HTML', () => {
  expect(renderWebViewProps().source).toEqual({ html: '<p>Dilekçe</p>' });
});

test('runs no JavaScript', () => {
  expect(renderWebViewProps().javaScriptEnabled).toBe(false);
});

test.each([
  ['about:blank', true],
  ['https://example.invalid/', false],
])('loading %s is allowed: %s', (url, expected) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(expected);
});
