import type { Listing, ListingCard, PublicUser, ReportTarget, Trade } from "@overfence/contract";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { ViewerTerms } from "../format/trades";
import type { ListingDraft } from "../screens/composer/composerValues";

export type TabParamList = {
  Discover: undefined;
  /** `counterpartId` names the match to scroll to. */
  Matches: { counterpartId?: string } | undefined;
  Trades: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  EmailSignIn: undefined;
  CodeSignIn: { email: string };
  ProfileSetup: undefined;
  Suspended: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  HomeArea: undefined;
  /** `card` is shown while the listing loads. */
  Listing: { listingId: string; card?: ListingCard; justPublished?: boolean };
  PhotoViewer: { photoUrls: string[]; initialIndex: number };
  CreateListing: { draft: ListingDraft } | undefined;
  EditListing: { listing: Listing };
  Saved: undefined;
  /** With `trade`, the offer counters that trade's current one. */
  Offer: { counterpart: PublicUser; terms: Partial<ViewerTerms>; trade?: Trade };
  TradeThread: { tradeId: string };
  Meetup: { trade: Trade };
  Report: ReportTarget & { summary: string };
  EditProfile: undefined;
  Settings: undefined;
  Passkeys: undefined;
  BlockedUsers: undefined;
  ModerationQueue: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
export type StackNavigation = NativeStackNavigationProp<StackParamList>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
