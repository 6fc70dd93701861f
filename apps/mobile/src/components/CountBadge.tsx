import type { ReactNode } from "react";
import { View } from "react-native";
import { RADII } from "../theme/tokens";
import { createStylesHook } from "../theme/useTheme";
import { AppText } from "./AppText";

export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.disc}>
      <AppText variant="tag" color="card" maxFontSizeMultiplier={1.3} centered>
        {count > 99 ? "99+" : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  disc: {
    minWidth: 18,
    minHeight: 18,
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: RADII.capsule,
    backgroundColor: colors.danger,
  },
}));
