import { hide as hideSplashScreen } from "expo-splash-screen";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "./src/components/CrashBoundary";
import { ToastHost } from "./src/components/ToastHost";
import { AppNavigation } from "./src/navigation/AppNavigation";
import { ServicesContext, type Services } from "./src/services/services";
import { StateProvider } from "./src/state/StateProvider";
import { ThemeProvider } from "./src/theme/ThemeProvider";

interface AppProps {
  services: Services;
  /** Rendered above every screen, inside the providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <StateProvider>
        <GestureHandlerRootView style={styles.root} onLayout={() => hideSplashScreen()}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <CrashBoundary>
                  <AppNavigation />
                </CrashBoundary>
                {children}
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StateProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
