import type { Category } from "@overfence/contract";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { CATEGORY_STYLES } from "../format/listings";
import { RADII } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { IconTile } from "./Icon";
import { Touchable } from "./Touchable";

interface CategorySquareProps {
  category: Category;
  selected: boolean;
  style?: ViewStyle;
  onPress(): void;
}

export function CategorySquare({
  category,
  selected,
  style,
  onPress,
}: CategorySquareProps): ReactNode {
  const { colors } = useTheme();
  const { label, icon, tone } = CATEGORY_STYLES[category];
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.square, style]}
    >
      <View style={[styles.ring, selected && { borderColor: colors[tone] }]}>
        <IconTile name={icon} tone={tone} size={44} />
      </View>
      <AppText variant="tag" color={selected ? tone : "body"}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  square: { minWidth: 64, paddingHorizontal: 3, alignItems: "center", gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.card, borderColor: "transparent" },
});
