import { AppText } from "@overfence/mobile/src/components/AppText";
import { Card } from "@overfence/mobile/src/components/Card";
import { Chip, ChipRow } from "@overfence/mobile/src/components/Chip";
import { Icon } from "@overfence/mobile/src/components/Icon";
import { IconButton } from "@overfence/mobile/src/components/IconButton";
import { PageHeader } from "@overfence/mobile/src/components/ScreenHeader";
import { ScrollScreen } from "@overfence/mobile/src/components/ScrollScreen";
import { showErrorToast } from "@overfence/mobile/src/components/toast";
import { useServices } from "@overfence/mobile/src/services/services";
import { useSessionActions } from "@overfence/mobile/src/state/useSessionActions";
import { useTheme } from "@overfence/mobile/src/theme/useTheme";
import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { DevState } from "./devApi";

/** A tab on the screen's left edge that opens the test logins and the latest mail. */
export function DevMenu(): ReactNode {
  const { apiBaseUrl } = useServices();
  const { colors } = useTheme();
  const { startSession, endSession } = useSessionActions();
  const [state, setState] = useState<DevState | null>(null);

  async function openMenu(): Promise<void> {
    const response = await fetch(`${apiBaseUrl}/dev/state`);
    setState(await response.json());
  }

  async function signInAs(userId: string): Promise<void> {
    const response = await fetch(`${apiBaseUrl}/dev/sign-in/${userId}`, { method: "POST" });
    await endSession();
    await startSession(await response.json());
    setState(null);
  }

  if (!state) {
    return (
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={8}
        onPress={() => openMenu().catch(showErrorToast)}
        style={[styles.tab, { backgroundColor: colors.purple }]}
      >
        <Icon name="flask" color="card" size={11} />
      </Pressable>
    );
  }
  const { logins, latestMail } = state;
  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollScreen
        header={
          <PageHeader
            title="Dev menu"
            trailing={<IconButton icon="close" label="Close" onPress={() => setState(null)} />}
          />
        }
      >
        <Card title="Sign in as">
          <ChipRow>
            {logins.map(({ id, displayName, isModerator }) => (
              <Chip
                key={id}
                label={isModerator ? `${displayName} (moderator)` : displayName}
                onPress={() => signInAs(id).catch(showErrorToast)}
              />
            ))}
          </ChipRow>
        </Card>
        <Card title="Latest mail">
          <AppText selectable>
            {latestMail ? `To: ${latestMail.to}\n\n${latestMail.text}` : "None has been sent."}
          </AppText>
        </Card>
      </ScrollScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    left: 0,
    top: "42%",
    width: 15,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
  },
});
