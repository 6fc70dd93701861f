import type { ReactNode } from "react";
import type { Tone } from "../theme/palettes";
import { RADII } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { Icon, type IconName } from "./Icon";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  text?: string | null;
}

export function Banner({ tone, icon, title, text }: BannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap={10}
      align="flex-start"
      aria-live="polite"
      style={{ padding: 12, borderRadius: RADII.control, backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon name={icon} color={tone} size={18} />
      <Column fill gap={2}>
        <AppText variant="row" color={tone}>
          {title}
        </AppText>
        {text ? <AppText style={{ fontSize: 14 }}>{text}</AppText> : null}
      </Column>
    </Row>
  );
}
