import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { useTheme } from "../../theme/useTheme";

/** The outline keeps overlapping pins apart. */
export function PinMarker({ selected }: { selected: boolean }): ReactNode {
  const { colors } = useTheme();
  const size = selected ? 38 : 28;
  return (
    <Svg width={size} height={size} viewBox="0 0 28 28">
      <Path
        d="M14 27C8 20 4.5 16 4.5 11a9.5 9.5 0 0 1 19 0c0 5-3.5 9-9.5 16z"
        fill={selected ? colors.heart : colors.primary}
        stroke={colors.card}
        strokeWidth={1.5}
      />
      <Circle cx={14} cy={11} r={3.5} fill={colors.card} />
    </Svg>
  );
}
