import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferences } from '@/features/settings';
import { useServices } from '@/services/useServices';

import { AppBannerLayout } from './AppBannerLayout';

/** By default, iOS 26 goes back on any rightward drag, which competes with the track and charts. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootLayout(): ReactElement {
  const { notifier } = useServices();
  const colorScheme = useColorScheme();
  const hasCompletedOnboarding = usePreferences((state) => state.hasCompletedOnboarding);

  useEffect(() => notifier.onRunPress((runId) => router.navigate(`/runs/${runId}`)), [notifier]);

  return (
    <ThemeProvider value={colorScheme === 'dark' ? DarkTheme : DefaultTheme}>
      <StatusBar style="auto" />
      <AppBannerLayout>
        <Stack screenOptions={SCREEN_OPTIONS}>
          <Stack.Protected guard={hasCompletedOnboarding}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="zones" />
            <Stack.Screen name="saved-windows" />
            <Stack.Screen name="interval-plans/new" />
            <Stack.Screen name="interval-plans/[planId]" />
            <Stack.Screen name="runs/[runId]" />
            <Stack.Screen name="help" />
          </Stack.Protected>
          <Stack.Protected guard={!hasCompletedOnboarding}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      </AppBannerLayout>
    </ThemeProvider>
  );
}
