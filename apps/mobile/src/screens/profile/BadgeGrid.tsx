import { BADGE_CODES, type BadgeCode } from "@overfence/contract";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { AppText } from "../../components/AppText";
import { BadgeEmblem } from "../../components/artwork/BadgeEmblem";
import { Column, Row } from "../../components/Flex";
import { BADGE_STYLES } from "../../format/badges";
import { RADII } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

// Larger text does not fit three columns.
const MAX_GRID_FONT_SCALE = 1.5;

function BadgeTile({ code, earned }: { code: BadgeCode; earned: boolean }): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { label, tone, requirement } = BADGE_STYLES[code];
  const caption = earned ? "Earned" : requirement;
  const backgroundColor = earned ? colors[`${tone}Tint`] : colors.secondaryTint;
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label} badge: ${caption}`}
      align="center"
      gap={3}
      style={{
        flexGrow: 1,
        flexBasis: fontScale > MAX_GRID_FONT_SCALE ? "100%" : "30%",
        padding: 10,
        borderRadius: RADII.card,
        backgroundColor,
      }}
    >
      <BadgeEmblem code={code} size={46} earned={earned} />
      <AppText variant="cardTitle" color={earned ? tone : "secondary"} centered>
        {label}
      </AppText>
      <AppText variant="meta" centered>
        {caption}
      </AppText>
    </Column>
  );
}

export function BadgeGrid({ earnedCodes }: { earnedCodes: BadgeCode[] }): ReactNode {
  return (
    <Row wrap align="stretch">
      {BADGE_CODES.map((code) => (
        <BadgeTile key={code} code={code} earned={earnedCodes.includes(code)} />
      ))}
    </Row>
  );
}
