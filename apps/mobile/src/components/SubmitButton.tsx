import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { isOfflineAtom } from "../state/connection";
import { AppText } from "./AppText";
import { Button } from "./Button";

interface SubmitButtonProps {
  label: string;
  busy: boolean;
  onPress(): void;
}

export function RetryNotice(): ReactNode {
  return (
    <AppText variant="meta" color="warning" centered>
      You're not connected. Try again when you're back online.
    </AppText>
  );
}

/** A form's main button, which is disabled with a retry message while offline. */
export function SubmitButton(buttonProps: SubmitButtonProps): ReactNode {
  const isOffline = useAtomValue(isOfflineAtom);
  return (
    <>
      {isOffline && <RetryNotice />}
      <Button {...buttonProps} disabled={isOffline} />
    </>
  );
}
