import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

interface FlexProps extends ViewProps {
  gap?: number;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space in its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 8,
  align,
  justify,
  fill,
  wrap,
  style,
  ...viewProps
}: FlexProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Row({ align = "center", style, ...flexProps }: FlexProps): ReactNode {
  return <Column {...flexProps} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  fill: { flex: 1 },
  wrap: { flexWrap: "wrap" },
});
