import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from './theme-colors';

const ColorSchemeContext = createContext<ColorScheme>('light');

function createCssVariables(colors: ThemeColors): Record<string, string> {
  return vars(Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--${name}`, hex])));
}

const CSS_VARIABLES = {
  light: createCssVariables(THEME_COLORS.light),
  dark: createCssVariables(THEME_COLORS.dark),
};

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Defines the colors behind classes such as `bg-card`. Nest a light one to put ink on paper. */
export function ThemeProvider({
  colorScheme,
  className = 'flex-1',
  children,
}: ThemeProviderProps): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className={className} style={CSS_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useThemeColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** For props that take a color value. Views and text use the Tailwind classes. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeColorScheme()];
}
