import type { ReactNode } from "react";
import { Switch } from "react-native";
import { useCurrentUser, useUpdateProfile } from "../../api/accounts";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Flex";
import { Icon, IconTile, type IconName } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import type { Tone } from "../../theme/palettes";
import { MIN_TARGET_SIZE } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

interface RowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  caption?: string;
}

interface ToggleRowProps extends RowProps {
  setting: "showSaves" | "notifyMatches" | "notifyTrades" | "notifyMessages" | "notifyEmail";
}

export function SettingsGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card title={title} style={{ gap: 8, borderRadius: 18 }}>
      {children}
    </Card>
  );
}

export function SettingsRow({
  icon,
  tone,
  label,
  caption,
  children,
}: RowProps & { children: ReactNode }): ReactNode {
  return (
    <Row gap={12} style={{ minHeight: MIN_TARGET_SIZE }}>
      <IconTile name={icon} tone={tone} />
      <Column fill gap={0}>
        <AppText variant="row" color={tone === "danger" ? "danger" : "heading"}>
          {label}
        </AppText>
        {caption !== undefined && <AppText variant="meta">{caption}</AppText>}
      </Column>
      {children}
    </Row>
  );
}

export function ActionRow({ onPress, ...rowProps }: RowProps & { onPress(): void }): ReactNode {
  return (
    <Touchable
      label={[rowProps.label, rowProps.caption].filter(Boolean).join(", ")}
      onPress={onPress}
    >
      <SettingsRow {...rowProps}>
        <Icon name="chevron-forward" color="outline" size={18} />
      </SettingsRow>
    </Touchable>
  );
}

export function ToggleRow({ setting, ...rowProps }: ToggleRowProps): ReactNode {
  const { colors } = useTheme();
  const user = useCurrentUser();
  const profileUpdate = useUpdateProfile();
  const value = profileUpdate.isPending ? profileUpdate.variables[setting] : user[setting];
  return (
    <SettingsRow {...rowProps}>
      <Switch
        // Unlike View, Switch does not translate aria-label for the native control.
        accessibilityLabel={rowProps.label}
        value={value}
        onValueChange={(newValue) => profileUpdate.mutate({ [setting]: newValue })}
        trackColor={{ true: colors.primary, false: colors.outline }}
        thumbColor={colors.onScrim}
      />
    </SettingsRow>
  );
}
