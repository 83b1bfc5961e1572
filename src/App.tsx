import type { PropsWithChildren } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './components/ErrorBoundary';
import { DatabaseProvider } from './contexts/DatabaseContext';
import { EntitlementProvider } from './contexts/EntitlementContext';
import { QueryProvider } from './contexts/QueryProvider';
import { ServicesContext } from './contexts/ServicesContext';
import { ThemeProvider, useTheme } from './contexts/ThemeContext';
import { TodayProvider } from './contexts/TodayContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <RootView>
          <QueryProvider>
            <DatabaseProvider>
              <ErrorBoundary>
                <EntitlementProvider>
                  <TodayProvider>
                    <RootNavigator />
                  </TodayProvider>
                </EntitlementProvider>
              </ErrorBoundary>
            </DatabaseProvider>
          </QueryProvider>
        </RootView>
      </ThemeProvider>
    </ServicesContext>
  );
}

function RootView({ children }: PropsWithChildren) {
  const { colors, colorScheme } = useTheme();
  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
