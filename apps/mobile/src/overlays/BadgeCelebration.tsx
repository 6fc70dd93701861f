import type { BadgeCode } from "@overfence/contract";
import type { ReactNode } from "react";
import { BadgeEmblem } from "../components/artwork/BadgeEmblem";
import { Button } from "../components/Button";
import { BADGE_STYLES } from "../format/badges";
import { CelebrationCard } from "./CelebrationCard";

interface BadgeCelebrationProps {
  code: BadgeCode;
  onDismiss(): void;
}

export function BadgeCelebration({ code, onDismiss }: BadgeCelebrationProps): ReactNode {
  const { label, congratulation } = BADGE_STYLES[code];
  return (
    <CelebrationCard
      artwork={<BadgeEmblem code={code} size={140} />}
      title={`New badge: ${label}`}
      text={congratulation}
    >
      <Button label="Lovely" onPress={onDismiss} />
    </CelebrationCard>
  );
}
