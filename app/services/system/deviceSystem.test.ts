import { Appearance } from 'react-native';
import { deviceSystem } from './deviceSystem';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'tr' }, { languageCode: 'en' }],
}));

test('reports the first preferred language', () => {
  expect(deviceSystem.getLanguageCode()).toBe('tr');
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the %s theme sets the native colour scheme to %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  deviceSystem.setColorScheme(theme);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
