import type { ReactNode } from "react";
import { View } from "react-native";
import FlashMessage, { type MessageComponentProps } from "react-native-flash-message";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, RADII } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Banner } from "./Banner";

function ToastMessage({ message }: MessageComponentProps): ReactNode {
  const { elevation } = useTheme();
  const insets = useSafeAreaInsets();
  const isError = message.type === "danger";
  return (
    <View
      style={[
        elevation,
        { marginTop: insets.top + 8, marginHorizontal: GUTTER, borderRadius: RADII.control },
      ]}
    >
      <Banner
        tone={isError ? "danger" : "primary"}
        icon={isError ? "alert-circle" : "checkmark-circle"}
        title={message.message}
        text={message.description}
      />
    </View>
  );
}

export function ToastHost(): ReactNode {
  return (
    <FlashMessage position="top" animated={!useReducedMotion()} MessageComponent={ToastMessage} />
  );
}
