import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { PALETTES, type Colors } from '../../ui/tokens';
import { STACK_OPTIONS } from './stack-options';
import { useLeaveLinkedScreen } from './use-leave-linked-screen';
import { useIsOnboarded } from './use-settings';

function navigationTheme(
  base: Theme,
  { accent, background, text, separator, negative }: Colors,
): Theme {
  return {
    ...base,
    colors: {
      primary: accent,
      background,
      card: background,
      text,
      border: separator,
      notification: negative,
    },
  };
}

const LIGHT_THEME = navigationTheme(DefaultTheme, PALETTES.light);
const DARK_THEME = navigationTheme(DarkTheme, PALETTES.dark);

function CloseButton(): ReactNode {
  return <IconButton icon="close" label="Close" onPress={useLeaveLinkedScreen()} />;
}

export function RootLayout(): ReactNode {
  const isOnboarded = useIsOnboarded();
  return (
    <ThemeProvider value={useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ ...STACK_OPTIONS, headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Screen
          name="privacy"
          options={({ navigation }) => ({
            headerShown: true,
            headerLeft: navigation.canGoBack() ? undefined : () => <CloseButton />,
          })}
        />
      </Stack>
    </ThemeProvider>
  );
}
