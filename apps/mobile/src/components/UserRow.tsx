import type { PublicUser } from "@overfence/contract";
import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { UserAvatar } from "./UserAvatar";

interface UserRowProps {
  user: PublicUser;
  caption?: string;
  trailing?: ReactNode;
}

export function UserRow({ user, caption, trailing }: UserRowProps): ReactNode {
  return (
    <Row gap={10}>
      <UserAvatar user={user} />
      <Column fill gap={1}>
        <AppText variant="section">{user.displayName}</AppText>
        {caption !== undefined && (
          <AppText variant="meta" numberOfLines={2}>
            {caption}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
