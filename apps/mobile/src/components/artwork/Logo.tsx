import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "../AppText";
import { Row } from "../Flex";
import { LOGO_ARROW_PATH, LOGO_FENCE_PATH } from "./logoPaths";

export function Logo({ size = 30 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  const wordmarkProps = {
    variant: "display",
    allowFontScaling: false,
    style: { fontSize: size * 0.74 },
  } as const;
  return (
    <Row accessible role="img" aria-label="Overfence">
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        style={{ borderRadius: size * 0.28 }}
      >
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path d={LOGO_FENCE_PATH} fill={colors.onPrimary} />
          <Path
            d={LOGO_ARROW_PATH}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </LinearGradient>
      <AppText {...wordmarkProps}>
        Over
        <AppText {...wordmarkProps} color="primary">
          fence
        </AppText>
      </AppText>
    </Row>
  );
}
