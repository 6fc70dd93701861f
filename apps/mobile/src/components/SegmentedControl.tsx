import type { ReactNode } from "react";
import { RADII } from "../theme/tokens";
import { createStylesHook } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  labelsByValue,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap={0} align="stretch" wrap style={styles.track}>
      {(Object.keys(labelsByValue) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={labelsByValue[option]}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <AppText variant="row" color={option === value ? "onPrimary" : "body"} centered>
            {labelsByValue[option]}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { padding: 3, borderRadius: RADII.control + 3, backgroundColor: colors.secondaryTint },
  segment: { flexGrow: 1, paddingHorizontal: 6, borderRadius: RADII.control },
  selected: { backgroundColor: colors.primary },
}));
