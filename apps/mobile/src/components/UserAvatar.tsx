import type { User } from "@overfence/contract";
import type { ReactNode } from "react";
import { RADII } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { Photo } from "./Photo";

interface UserAvatarProps {
  user: Pick<User, "displayName" | "avatarUrl">;
  size?: number;
}

export function UserAvatar({ user, size = 44 }: UserAvatarProps): ReactNode {
  const { colors } = useTheme();
  const discStyle = { width: size, height: size, borderRadius: RADII.capsule };
  if (user.avatarUrl) return <Photo url={user.avatarUrl} style={discStyle} />;

  const [initial] = Array.from(user.displayName?.trim() ?? "");
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[discStyle, { backgroundColor: colors.primary }]}
    >
      {initial ? (
        <AppText
          variant="section"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42 }}
        >
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" color="onPrimary" size={size / 2} />
      )}
    </Column>
  );
}
