import type { PublicUser } from "@overfence/contract";
import type { ReactNode } from "react";
import { useSafetyActions } from "../hooks/useSafetyActions";
import { IconButton } from "./IconButton";

export function SafetyMenuButton({ user }: { user: PublicUser }): ReactNode {
  const { openSafetyMenu } = useSafetyActions(user);
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={`Report or block ${user.displayName}`}
      onPress={openSafetyMenu}
    />
  );
}
