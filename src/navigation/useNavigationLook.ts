import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../themes/theme';

interface NavigationLook {
  theme: Theme;
  screenOptions: NativeStackNavigationOptions;
}

export function useNavigationLook(): NavigationLook {
  const { dark, colors } = useTheme();
  const reducedMotion = useReducedMotion();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {
      theme: { ...base, colors: { ...base.colors, background: colors.page } },
      screenOptions: {
        headerShown: false,
        animation: reducedMotion ? 'none' : 'default',
      },
    };
  }, [dark, colors, reducedMotion]);
}
