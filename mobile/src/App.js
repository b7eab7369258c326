import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ToastHost from "./components/ui/ToastHost";
import PaletteProvider from "./contexts/PaletteProvider";
import useAppStartup from "./hooks/useAppStartup";
import "./i18n";
import AppLockGate from "./navigation/AppLockGate";
import CrashBoundary from "./navigation/CrashBoundary";
import RootNavigator from "./navigation/RootNavigator";

export default function App() {
  const isReady = useAppStartup();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PaletteProvider>
          <AppLockGate>
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
            <ToastHost />
          </AppLockGate>
        </PaletteProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
