import type { ReactNode } from "react";
import { RADII } from "../theme/tokens";
import { createStylesHook } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  /** When set, the chip is a radio button; otherwise it is a plain button. */
  selected?: boolean;
  onPress(): void;
}

export function Chip({ label, selected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <Row style={[styles.chip, selected && styles.selected]}>
        <AppText variant="cardTitle" color={selected ? "onPrimary" : "body"}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** A wrapping row of chips. With `label`, it is a radio group. */
export function ChipRow({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  return (
    <Row
      role={label ? "radiogroup" : undefined}
      aria-label={label}
      wrap
      gap={6}
      style={{ rowGap: 0 }}
    >
      {children}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { maxWidth: "100%" },
  chip: {
    minHeight: 34,
    paddingHorizontal: 12,
    justifyContent: "center",
    borderRadius: RADII.capsule,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
