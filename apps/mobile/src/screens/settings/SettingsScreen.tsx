import type { ThemePreference } from "@overfence/contract";
import { useQuery } from "@tanstack/react-query";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useCurrentUser, useUpdateProfile } from "../../api/accounts";
import { ignoreError } from "../../api/queryHooks";
import { AppText } from "../../components/AppText";
import { PolicyLinks } from "../../components/PolicyLinks";
import { StackHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";
import { SegmentedControl } from "../../components/SegmentedControl";
import type { ScreenProps } from "../../navigation/routes";
import { useServices } from "../../services/services";
import { themePreferenceAtom } from "../../state/themePreference";
import { AccountActions } from "./AccountActions";
import { ActionRow, SettingsGroup, ToggleRow } from "./SettingsRows";

const THEME_LABELS: Record<ThemePreference, string> = {
  system: "System",
  light: "Light",
  dark: "Dark",
};

function AppearanceGroup(): ReactNode {
  const [preference, setPreference] = useAtom(themePreferenceAtom);
  // The phone's copy decides, also offline. The server's copy only seeds the next sign-in.
  const profileUpdate = useUpdateProfile(ignoreError);

  function changeTheme(theme: ThemePreference): void {
    setPreference(theme);
    profileUpdate.mutate({ theme });
  }

  return (
    <SettingsGroup title="Appearance">
      <SegmentedControl
        label="Appearance"
        labelsByValue={THEME_LABELS}
        value={preference}
        onChange={changeTheme}
      />
    </SettingsGroup>
  );
}

function NotificationGroup(): ReactNode {
  const { permissions } = useServices();
  // A query, so that the permission is checked again when the app resumes.
  const { data: hasPermission } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => permissions.hasNotificationPermission(),
  });

  return (
    <SettingsGroup title="Notifications">
      {hasPermission === false && (
        <ActionRow
          icon="notifications-off"
          tone="warning"
          label="Allow notifications"
          caption="They're off in your phone's settings"
          onPress={() => permissions.openSystemSettings()}
        />
      )}
      <ToggleRow setting="notifyMatches" icon="sparkles" tone="purple" label="Matches" />
      <ToggleRow setting="notifyTrades" icon="swap-horizontal" label="Trades" />
      <ToggleRow setting="notifyMessages" icon="chatbubble" tone="blue" label="Messages" />
      <ToggleRow
        setting="notifyEmail"
        icon="mail"
        tone="orange"
        label="E-mail"
        caption="For what you miss in the app"
      />
    </SettingsGroup>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const { areaLabel, radiusKm, isModerator } = useCurrentUser();
  return (
    <ScrollScreen header={<StackHeader title="Settings" />}>
      <AppearanceGroup />
      <SettingsGroup>
        <ActionRow
          icon="location"
          label="Area and radius"
          caption={`${areaLabel} · ${radiusKm} km`}
          onPress={() => navigation.navigate("HomeArea")}
        />
        {isModerator && (
          <ActionRow
            icon="shield-checkmark"
            tone="purple"
            label="Moderation Queue"
            onPress={() => navigation.navigate("ModerationQueue")}
          />
        )}
      </SettingsGroup>
      <NotificationGroup />
      <SettingsGroup title="Privacy and safety">
        <ToggleRow
          setting="showSaves"
          icon="heart"
          tone="orange"
          label="Owners see my saves"
          caption="Leads to more matches"
        />
        <ActionRow
          icon="finger-print"
          tone="blue"
          label="Passkeys"
          onPress={() => navigation.navigate("Passkeys")}
        />
        <ActionRow
          icon="ban"
          tone="secondary"
          label="Blocked users"
          onPress={() => navigation.navigate("BlockedUsers")}
        />
      </SettingsGroup>
      <AccountActions />
      <PolicyLinks />
      <AppText variant="meta" centered>
        Place names from GeoNames (CC BY 4.0)
      </AppText>
    </ScrollScreen>
  );
}
