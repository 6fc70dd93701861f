import { atomWithReset } from "jotai/utils";
import type { RealtimeConnection } from "../services/realtime";

/** True when the device has no network, or the latest request got no response in time. */
export const isOfflineAtom = atomWithReset(false);

/** Null while the socket is disconnected. */
export const openConnectionAtom = atomWithReset<RealtimeConnection | null>(null);
