import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { CrashBoundary } from "../components/CrashBoundary";
import { StackHeader } from "../components/ScreenHeader";
import type { StackParamList } from "./routes";

export const Stack = createNativeStackNavigator<StackParamList>();

/** Screens draw their own headers, and each has its own error boundary. */
export function StackNavigator({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => (
        <CrashBoundary header={screen.navigation.canGoBack() && <StackHeader title="Overfence" />}>
          {screen.children}
        </CrashBoundary>
      )}
    >
      {children}
    </Stack.Navigator>
  );
}
