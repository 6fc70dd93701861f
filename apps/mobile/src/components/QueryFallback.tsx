import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { getErrorMessage, hasErrorCode } from "../api/apiRequestError";
import { isOfflineAtom } from "../state/connection";
import { GRID_GAP, RADII } from "../theme/tokens";
import { createStylesHook } from "../theme/useTheme";
import { EmptyState } from "./EmptyState";
import { Row } from "./Flex";

interface QueryFallbackProps {
  query: { error: Error | null; refetch(): unknown };
  layout?: "rows" | "grid";
}

/** Replaces content whose query has no data: a skeleton, or the failed or offline state. */
export function QueryFallback({ query, layout = "rows" }: QueryFallbackProps): ReactNode {
  const styles = useStyles();
  const isOffline = useAtomValue(isOfflineAtom);
  const retryAction = { label: "Try again", onPress: () => void query.refetch() };

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="No connection"
        text="This will load when you're back online."
        action={retryAction}
      />
    );
  }
  if (hasErrorCode(query.error, "not_found")) {
    return (
      <EmptyState
        icon="eye-off"
        tone="secondary"
        title="No longer here"
        text={getErrorMessage(query.error)}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="That didn't load"
        text={getErrorMessage(query.error)}
        action={retryAction}
      />
    );
  }
  return (
    <Row accessible role="progressbar" aria-label="Loading" gap={GRID_GAP} wrap>
      {Array.from({ length: layout === "grid" ? 4 : 2 }, (_, index) => (
        <View key={index} style={[styles.skeleton, styles[layout]]} />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  skeleton: { flexGrow: 1, borderRadius: RADII.card, backgroundColor: colors.secondaryTint },
  rows: { width: "100%", height: 96 },
  grid: { width: "40%", height: 200 },
}));
