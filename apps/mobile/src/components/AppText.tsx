import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName } from "../theme/palettes";
import { TYPOGRAPHY, type TextVariant } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = { body: "body", meta: "secondary" };

export function AppText({
  variant = "body",
  color,
  centered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? "heading";
  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[colorName], flexShrink: 1 },
        centered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
