import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "../theme/palettes";
import { RADII } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Icon, type IconName } from "./Icon";

interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Tag({ label, tone, icon }: TagProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} color={tone} size={11} />}
      <AppText variant="tag" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.capsule,
  },
});
