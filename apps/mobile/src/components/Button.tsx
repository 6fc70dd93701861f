import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { ColorName } from "../theme/palettes";
import { MIN_TARGET_SIZE, RADII } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type ButtonVariant = "filled" | "tinted" | "outlined" | "plain" | "danger";

interface ButtonProps extends TouchableProps {
  variant?: ButtonVariant;
  icon?: IconName;
  /** The visible text, when `label` needs more words to be unambiguous. */
  text?: string;
  compact?: boolean;
  /** Shares the width of a row with its siblings. */
  grow?: boolean;
  busy?: boolean;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; background?: ColorName; border?: ColorName }
> = {
  filled: { text: "onPrimary", background: "primary" },
  tinted: { text: "primary", background: "primaryTint" },
  outlined: { text: "heading", background: "card", border: "outline" },
  plain: { text: "primary" },
  danger: { text: "danger", background: "dangerTint" },
};

export function Button({
  variant = "filled",
  icon,
  text,
  compact,
  grow,
  busy,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text: textColor, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[textColor]} />}
      {!busy && icon && <Icon name={icon} color={textColor} size={18} />}
      <AppText variant={compact ? "row" : "section"} color={textColor} centered>
        {text ?? touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 12 },
  grow: { flexGrow: 1, flexShrink: 1 },
});
