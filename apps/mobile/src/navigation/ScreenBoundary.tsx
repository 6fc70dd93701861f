import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { CrashBoundary, type CrashBoundaryProps } from "../components/CrashBoundary";

/** A crashed screen's cached responses are dropped on retry, because one may be the cause. */
export function ScreenBoundary(props: CrashBoundaryProps): ReactNode {
  const queryClient = useQueryClient();
  return (
    <CrashBoundary {...props} onRetry={() => queryClient.removeQueries({ type: "inactive" })} />
  );
}
