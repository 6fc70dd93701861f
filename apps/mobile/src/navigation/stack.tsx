import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { StackHeader } from "../components/ScreenHeader";
import type { StackParamList } from "./routes";
import { ScreenBoundary } from "./ScreenBoundary";

export const Stack = createNativeStackNavigator<StackParamList>();

/** Screens draw their own headers, and each has its own error boundary. */
export function StackNavigator({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => (
        <ScreenBoundary header={screen.navigation.canGoBack() && <StackHeader title="Overfence" />}>
          {screen.children}
        </ScreenBoundary>
      )}
    >
      {children}
    </Stack.Navigator>
  );
}
