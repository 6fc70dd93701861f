import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useSignOut } from "../../api/accounts";
import { Logo } from "../../components/artwork/Logo";
import { Button } from "../../components/Button";
import { QueryFallback } from "../../components/QueryFallback";
import { ScrollScreen } from "../../components/ScrollScreen";

/** Shown while there is a session but no cached user. */
export function AccountLoadingScreen({ query }: { query: UseQueryResult }): ReactNode {
  const signOut = useSignOut();
  return (
    <ScrollScreen header={null}>
      <Logo />
      <QueryFallback query={query} />
      {query.isError && <Button variant="plain" label="Sign out" onPress={signOut} />}
    </ScrollScreen>
  );
}
