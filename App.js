import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { initReactI18next } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from './i18n.js';
import Toasts from './components/ui/Toasts.js';
import { Palette } from './constants/theme.js';
import { queryClient } from './stores/queryClient.js';
import { useStartup } from './hooks/useStartup.js';
import Navigation from './Navigation.js';
import StartupScreen from './screens/StartupScreen.js';

initReactI18next.init(i18n);

export default function App() {
  const { ready, error } = useStartup();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={ready ? 'light' : 'dark'} />
          {ready ? <Navigation /> : <StartupScreen error={error} />}
          <Toasts />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: Palette.page } });
