import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { EnvironmentScreen } from '@/screens/EnvironmentScreen';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { MaterialScreen } from '@/screens/MaterialScreen';
import { ModelerScreen } from '@/screens/ModelerScreen';
import { PaintScreen } from '@/screens/PaintScreen';
import { RenderScreen } from '@/screens/RenderScreen';
import { SceneScreen } from '@/screens/SceneScreen';
import { fonts, type Palette, typography, usePalette } from '@/theme';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontSize: typography.heading.fontSize },
  // A swipe from the edge orbits or paints; it must not leave the screen.
  gestureEnabled: false,
};

function navigationTheme(palette: Palette): Theme {
  const font = { fontFamily: fonts.semibold, fontWeight: 'normal' } as const;
  return {
    dark: palette.dark,
    fonts: { regular: font, medium: font, bold: font, heavy: font },
    colors: {
      ...DarkTheme.colors,
      primary: palette.text,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.border,
    },
  };
}

export function StudioNavigator(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Scene" component={SceneScreen} />
        <Stack.Screen name="Modeler" component={ModelerScreen} />
        <Stack.Screen name="Material" component={MaterialScreen} />
        <Stack.Screen name="Paint" component={PaintScreen} />
        <Stack.Screen name="Environment" component={EnvironmentScreen} />
        <Stack.Screen name="Render" component={RenderScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
