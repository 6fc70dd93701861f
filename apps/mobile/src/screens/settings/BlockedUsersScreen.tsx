import { listBlockedUsersEndpoint, unblockUserEndpoint } from "@overfence/contract";
import type { ReactNode } from "react";
import { LISTING_ENDPOINTS } from "../../api/listings";
import { useApiMutation, usePagedQuery } from "../../api/queryHooks";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { StackHeader } from "../../components/ScreenHeader";
import { UserRow } from "../../components/UserRow";

export function BlockedUsersScreen(): ReactNode {
  const query = usePagedQuery(listBlockedUsersEndpoint);
  const { mutate: unblockUser } = useApiMutation(unblockUserEndpoint, {
    invalidates: [listBlockedUsersEndpoint, ...LISTING_ENDPOINTS],
  });
  return (
    <Screen header={<StackHeader title="Blocked users" />}>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon="happy"
            title="Nobody is blocked"
            text="You can block someone from a listing, a match or a trade."
          />
        }
        renderItem={(user) => (
          <Card>
            <UserRow
              user={user}
              trailing={
                <Button
                  variant="tinted"
                  compact
                  text="Unblock"
                  label={`Unblock ${user.displayName}`}
                  onPress={() => unblockUser({ params: { userId: user.id } })}
                />
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
}
