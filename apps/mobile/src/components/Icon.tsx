import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";
import type { ColorName, Tone } from "../theme/palettes";
import { RADII } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Column } from "./Flex";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = "heading", size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ name, tone = "primary", size = 36, round }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const borderRadius = round ? RADII.capsule : RADII.control;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon name={name} color={tone} size={size / 2} />
    </Column>
  );
}
