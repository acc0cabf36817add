import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import { ColorsContext } from '@/hooks/useColors';
import { useAppServices } from '@/hooks/useServices';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useStore(useAppServices().preferences, (state) => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <ColorsContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={[styles.page, { backgroundColor: colors.page }]}>{children}</View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
