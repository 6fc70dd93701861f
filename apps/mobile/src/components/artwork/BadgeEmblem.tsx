import type { BadgeCode } from "@overfence/contract";
import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { BADGE_STYLES } from "../../format/badges";
import { useTheme } from "../../theme/useTheme";

interface BadgeEmblemProps {
  code: BadgeCode;
  size: number;
  earned?: boolean;
}

const HEXAGON_PATH = "M50 9l35 20v42L50 91 15 71V29z";

/** Stroked on a 100 × 100 grid: a seedling, two arrows, a star, a crown and a light bulb. */
const SYMBOL_PATHS: Record<BadgeCode, string> = {
  first_listing:
    "M50 67V50M50 55c-10 0-15-5-15-14 10 0 15 5 15 14zM50 49c0-9 5-14 15-14 0 9-5 14-15 14zM41 67h18",
  first_trade: "M35 43h29l-8-8M65 57H36l8 8",
  five_trades: "M50 33l5.3 11 12 1.7-8.7 8.4 2.1 12L50 60.4 39.3 66l2.1-12-8.7-8.4 12-1.7z",
  twenty_trades: "M36 62l-3-21 10 8 7-14 7 14 10-8-3 21z",
  skill_sharer: "M44 60c0-6-6-7-6-15a12 12 0 0 1 24 0c0 8-6 9-6 15zM46 67h8",
};

export function BadgeEmblem({ code, size, earned = true }: BadgeEmblemProps): ReactNode {
  const { colors } = useTheme();
  const color = earned ? colors[BADGE_STYLES[code].tone] : colors.outline;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={HEXAGON_PATH} fill={color} stroke={color} strokeWidth={12} strokeLinejoin="round" />
      <Circle cx={50} cy={50} r={30} fill={colors.card} />
      <Path
        d={SYMBOL_PATHS[code]}
        fill="none"
        stroke={color}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
