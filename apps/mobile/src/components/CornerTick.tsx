import type { ReactNode } from "react";
import { RADII } from "../theme/tokens";
import { createStylesHook } from "../theme/useTheme";
import { Column } from "./Flex";
import { Icon } from "./Icon";

/** Marks its parent as selected. */
export function CornerTick(): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.disc}>
      <Icon name="checkmark" color="onPrimary" size={15} />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  disc: {
    position: "absolute",
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    borderRadius: RADII.capsule,
    backgroundColor: colors.primary,
  },
}));
