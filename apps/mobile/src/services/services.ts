import type { ThemePreference } from "@overfence/contract";
import { createContext, use, type ComponentType } from "react";
import type { CrashReporter } from "./crashReporter";
import type { DateTimeFieldProps } from "./dateTimeField";
import type { DialogService } from "./dialogs";
import type { DraftStore } from "./draftStore";
import type { LocationService } from "./location";
import type { AreaMapProps } from "./map";
import type { PasskeyService } from "./passkeys";
import type { PermissionService } from "./permissions";
import type { PhotoService } from "./photos";
import type { PushService } from "./push";
import type { RealtimeService } from "./realtime";
import type { SessionStore } from "./sessionStore";

/** Everything that an entry point injects into App. */
export interface Services {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  crashReporter: CrashReporter;
  dialogs: DialogService;
  draftStore: DraftStore;
  location: LocationService;
  passkeys: PasskeyService;
  permissions: PermissionService;
  photos: PhotoService;
  push: PushService;
  realtime: RealtimeService;
  sessionStore: SessionStore;
  /** Applies the theme to system controls: the keyboard, dialogs and pickers. */
  setNativeColorScheme(preference: ThemePreference): void;
  /** Reports whether the device has a network. Returns a function that unsubscribes. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  AreaMap: ComponentType<AreaMapProps>;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires an ancestor ServicesContext");
  return services;
}
