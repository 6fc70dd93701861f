import type { Coordinates } from "@overfence/contract";

export interface LocationService {
  requestPermission(): Promise<boolean>;
  /** Has no timeout of its own. */
  getCurrentPosition(): Promise<Coordinates>;
}
