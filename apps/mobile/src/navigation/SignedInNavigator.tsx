import { isProfileComplete, type User } from "@overfence/contract";
import type { ReactNode } from "react";
import { CurrentUserContext, useCurrentUserQuery } from "../api/accounts";
import { useRealtimeConnection } from "../api/useRealtimeConnection";
import { OverlayHost } from "../overlays/OverlayHost";
import { AccountLoadingScreen } from "../screens/accountStatus/AccountLoadingScreen";
import { SuspendedScreen } from "../screens/accountStatus/SuspendedScreen";
import { CreateListingScreen } from "../screens/composer/CreateListingScreen";
import { EditListingScreen } from "../screens/composer/EditListingScreen";
import { ListingScreen } from "../screens/listing/ListingScreen";
import { PhotoViewerScreen } from "../screens/listing/PhotoViewerScreen";
import { MeetupScreen } from "../screens/meetup/MeetupScreen";
import { ModerationQueueScreen } from "../screens/moderation/ModerationQueueScreen";
import { ReportScreen } from "../screens/moderation/ReportScreen";
import { OfferScreen } from "../screens/offer/OfferScreen";
import { EditProfileScreen } from "../screens/profileForm/EditProfileScreen";
import { HomeAreaScreen } from "../screens/profileForm/HomeAreaScreen";
import { ProfileSetupScreen } from "../screens/profileForm/ProfileSetupScreen";
import { SavedListingsScreen } from "../screens/saved/SavedListingsScreen";
import { BlockedUsersScreen } from "../screens/settings/BlockedUsersScreen";
import { PasskeysScreen } from "../screens/settings/PasskeysScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { TradeThreadScreen } from "../screens/thread/TradeThreadScreen";
import type { Session } from "../services/sessionStore";
import { useUnsentTextStorage } from "../state/useUnsentTextStorage";
import { MainTabs } from "./MainTabs";
import { Stack, StackNavigator } from "./stack";

function renderScreens(user: User): ReactNode {
  if (user.status === "suspended")
    return <Stack.Screen name="Suspended" component={SuspendedScreen} />;
  if (!isProfileComplete(user))
    return <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />;
  return (
    <>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="HomeArea" component={HomeAreaScreen} />
      <Stack.Screen name="Listing" component={ListingScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: "fade" }}
      />
      <Stack.Screen name="CreateListing" component={CreateListingScreen} />
      <Stack.Screen name="EditListing" component={EditListingScreen} />
      <Stack.Screen name="Saved" component={SavedListingsScreen} />
      <Stack.Screen name="Offer" component={OfferScreen} />
      <Stack.Screen
        name="TradeThread"
        component={TradeThreadScreen}
        getId={({ params }) => params.tradeId}
      />
      <Stack.Screen name="Meetup" component={MeetupScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      {user.isModerator && (
        <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
      )}
    </>
  );
}

export function SignedInNavigator({ session }: { session: Session }): ReactNode {
  const userQuery = useCurrentUserQuery();
  const user = userQuery.data;
  useRealtimeConnection(user?.status === "suspended" ? null : session.token);
  useUnsentTextStorage(session.userId);

  if (!user) return <AccountLoadingScreen query={userQuery} />;
  return (
    <CurrentUserContext value={user}>
      <StackNavigator>{renderScreens(user)}</StackNavigator>
      {/* Outside the stack: iOS presents no Modal from a screen that another one covers. */}
      {user.status === "active" && isProfileComplete(user) && <OverlayHost />}
    </CurrentUserContext>
  );
}
