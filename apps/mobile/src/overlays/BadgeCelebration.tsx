import type { BadgeCode } from "@overfence/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BadgeEmblem } from "../components/artwork/BadgeEmblem";
import { Button } from "../components/Button";
import { BADGE_STYLES } from "../format/badges";
import { RADII } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { CelebrationCard } from "./CelebrationCard";

interface BadgeCelebrationProps {
  code: BadgeCode;
  onDismiss(): void;
}

export function BadgeCelebration({ code, onDismiss }: BadgeCelebrationProps): ReactNode {
  const { colors } = useTheme();
  const { label, congratulation } = BADGE_STYLES[code];
  return (
    <CelebrationCard
      artwork={
        <View style={{ padding: 18, borderRadius: RADII.capsule, backgroundColor: colors.card }}>
          <BadgeEmblem code={code} size={112} />
        </View>
      }
      title={`New badge: ${label}`}
      text={congratulation}
    >
      <Button label="Lovely" onPress={onDismiss} />
    </CelebrationCard>
  );
}
