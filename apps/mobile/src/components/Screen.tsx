import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isOfflineAtom } from "../state/connection";
import { sessionAtom } from "../state/session";
import { GUTTER } from "../theme/tokens";
import { createStylesHook } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Icon } from "./Icon";

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
}

function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const isOffline = useAtomValue(isOfflineAtom);
  const session = useAtomValue(sessionAtom);
  if (!isOffline || !session) return null;
  return (
    <Row aria-live="polite" gap={6} wrap style={styles.offlineBanner}>
      <Icon name="cloud-offline" color="warning" size={16} />
      <AppText variant="row" color="warning">
        Offline
      </AppText>
      <AppText variant="meta" color="warning">
        Showing what you last saw
      </AppText>
    </Row>
  );
}

export function Screen({ header, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <OfflineBanner />
      {children}
    </View>
  );
}

/** A bar at the bottom of a screen, clear of the home indicator. */
export function ScreenFooter(viewProps: ViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View {...viewProps} style={[styles.footer, { paddingBottom: insets.bottom + 10 }]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  offlineBanner: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    marginBottom: 6,
    backgroundColor: colors.warningTint,
  },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
