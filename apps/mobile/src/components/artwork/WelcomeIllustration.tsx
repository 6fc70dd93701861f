import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { useTheme } from "../../theme/useTheme";

const PICKET_OFFSETS = [112, 132, 152, 172, 192];

/** Two houses that swap a guitar and a pot plant over their fence. Fills its parent. */
export function WelcomeIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 220" style={StyleSheet.absoluteFill}>
      <Circle cx={160} cy={112} r={102} fill={colors.primaryTint} />
      <Ellipse cx={160} cy={200} rx={158} ry={16} fill={colors.gradientStart} />
      <G strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round">
        <Path d="M20 198v-66l40-32 40 32v66z" fill={colors.orangeTint} stroke={colors.orange} />
        <Path d="M12 137l48-39 48 39" fill="none" stroke={colors.orange} strokeWidth={8} />
        <Path d="M64 198v-30a11 11 0 0 1 22 0v30z" fill={colors.orange} />
        <Path d="M32 150h20v20H32zM42 150v20M32 160h20" fill={colors.card} stroke={colors.orange} />
        <Path d="M220 198v-72l40-32 40 32v72z" fill={colors.blueTint} stroke={colors.blue} />
        <Path d="M212 131l48-39 48 39" fill="none" stroke={colors.blue} strokeWidth={8} />
        <Path d="M234 198v-30a11 11 0 0 1 22 0v30z" fill={colors.blue} />
        <Path
          d="M268 146h20v20h-20zM278 146v20M268 156h20"
          fill={colors.card}
          stroke={colors.blue}
        />
        <Rect x={104} y={166} width={112} height={9} rx={3} fill={colors.primary} />
        {PICKET_OFFSETS.map((x) => (
          <Path
            key={x}
            d={`M${x} 200v-48l8-10 8 10v48z`}
            fill={colors.card}
            stroke={colors.primary}
          />
        ))}
        <Path
          d="M70 86c6-12 12-19 20-25M250 80c-5-10-11-17-18-22"
          fill="none"
          stroke={colors.primary}
          strokeDasharray="1 8"
          strokeWidth={3.5}
        />
        <Path
          d="M150 62h24l-7-7M174 76h-24l7 7"
          fill="none"
          stroke={colors.primary}
          strokeWidth={3.5}
        />
        <G transform="rotate(24 116 72)">
          <Path
            d="M116 54c-15 0-15 12-11 18-11 10-7 30 11 30s22-20 11-30c4-6 4-18-11-18z"
            fill={colors.orange}
          />
          <Path d="M116 72V28" stroke={colors.heading} strokeWidth={5} />
          <Rect x={111} y={18} width={10} height={14} rx={3} fill={colors.heading} />
          <Circle cx={116} cy={77} r={6} fill={colors.orangeTint} />
          <Path d="M110 91h12" stroke={colors.orangeTint} />
        </G>
        <G transform="rotate(-12 206 72)">
          <Path d="M206 76c-9-14-8-30 0-42 8 12 9 28 0 42z" fill={colors.primary} />
          <Path
            d="M204 76c-14-2-21-11-22-24 13 3 20 11 22 24zM208 76c14-2 21-11 22-24-13 3-20 11-22 24z"
            fill={colors.gradientStart}
          />
          <Path
            d="M190 76h32v7h-3l-4 20h-18l-4-20h-3z"
            fill={colors.purple}
            stroke={colors.purple}
          />
        </G>
      </G>
    </Svg>
  );
}
