import { vars } from 'nativewind';
import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useUserData } from './StoreContext';
import { type Palette, PALETTES, toColorVariable } from './themeTokens';

interface Theme {
  colorScheme: 'light' | 'dark';
  /** For props that take a colour value. Views and text use Tailwind classes. */
  colors: Palette;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

function createColorVariables(colors: Palette) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, value]) => [toColorVariable(name), value]),
    ),
  );
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const { system } = useServices();
  const preference = useUserData((userData) => userData.preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(() => ({ colorScheme, colors: PALETTES[colorScheme] }), [colorScheme]);
  const colorVariables = useMemo(() => createColorVariables(theme.colors), [theme]);

  useEffect(() => system.setColorScheme(preference), [preference, system]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={colorVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}
