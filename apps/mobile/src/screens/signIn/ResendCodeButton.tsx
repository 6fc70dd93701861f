import { requestEmailCodeEndpoint } from "@overfence/contract";
import { useEffect, useState, type ReactNode } from "react";
import { useApiMutation } from "../../api/queryHooks";
import { Button } from "../../components/Button";
import { showToast } from "../../components/toast";

const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({ email }: { email: string }): ReactNode {
  // The countdown compares timestamps, because timers pause while the user is in the mail app.
  const [currentTime, setCurrentTime] = useState(Date.now);
  const [sentTime, setSentTime] = useState(currentTime);
  const remainingSeconds = Math.ceil((sentTime + RESEND_DELAY_MS - currentTime) / 1000);
  const codeRequest = useApiMutation(requestEmailCodeEndpoint, {
    onSuccess() {
      setSentTime(currentTime);
      showToast("A new code is on its way.");
    },
  });

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      variant="plain"
      compact
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : "Send a new code"}
      disabled={remainingSeconds > 0}
      busy={codeRequest.isPending}
      onPress={() => codeRequest.mutate({ body: { email } })}
    />
  );
}
