import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect, type ReactNode } from "react";
import { ApiProvider } from "../api/ApiProvider";
import { CodeSignInScreen } from "../screens/signIn/CodeSignInScreen";
import { EmailSignInScreen } from "../screens/signIn/EmailSignInScreen";
import { WelcomeScreen } from "../screens/signIn/WelcomeScreen";
import { useServices } from "../services/services";
import { sessionAtom } from "../state/session";
import { useTheme, type Theme } from "../theme/useTheme";
import { SignedInNavigator } from "./SignedInNavigator";
import { Stack, StackNavigator } from "./stack";

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } };
}

export function AppNavigation(): ReactNode {
  const session = useAtomValue(sessionAtom);
  const theme = useTheme();
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.setUserId(session?.userId);
  }, [crashReporter, session]);

  return (
    <ApiProvider key={session?.token} session={session}>
      <NavigationContainer theme={createNavigationTheme(theme)}>
        {session ? (
          <SignedInNavigator session={session} />
        ) : (
          <StackNavigator>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
            <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
          </StackNavigator>
        )}
      </NavigationContainer>
    </ApiProvider>
  );
}
