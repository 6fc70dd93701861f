import type { ReactNode } from "react";
import type { Tone } from "../theme/palettes";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { IconTile, type IconName } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, tone, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <Card style={{ alignItems: "center", padding: 24 }}>
      <IconTile name={icon} tone={tone} size={64} round />
      <AppText role="heading" variant="section" centered>
        {title}
      </AppText>
      <AppText color="secondary" centered>
        {text}
      </AppText>
      {action && <Button {...action} />}
    </Card>
  );
}
