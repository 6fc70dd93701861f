import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { RADII } from "../theme/tokens";
import { createStylesHook } from "../theme/useTheme";
import { AppText } from "./AppText";

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      {children}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="section">
      {children}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors, elevation }) => ({
  card: {
    ...elevation,
    gap: 12,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
}));
