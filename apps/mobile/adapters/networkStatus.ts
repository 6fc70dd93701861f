import { addEventListener, configure } from "@react-native-community/netinfo";
import type { Services } from "../src/services/services";

export function createNetworkSubscriber(apiBaseUrl: string): Services["subscribeToNetwork"] {
  // By default NetInfo polls Google. The socket already tells whether our server is reachable.
  configure({ reachabilityUrl: `${apiBaseUrl}/health`, reachabilityShouldRun: () => false });
  // isConnected is null while the state is unknown.
  return (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false));
}
