import {
  blockUserEndpoint,
  getTradeEndpoint,
  listMatchesEndpoint,
  type PublicUser,
} from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import { LISTING_ENDPOINTS } from "../api/listings";
import { useApiMutation } from "../api/queryHooks";
import { showToast } from "../components/toast";
import { useServices } from "../services/services";

interface SafetyActions {
  confirmBlock(): void;
  /** Offers Report and Block. */
  openSafetyMenu(): void;
}

export function useSafetyActions(
  { id: userId, displayName }: PublicUser,
  onBlocked?: () => void,
): SafetyActions {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const blockMutation = useApiMutation(blockUserEndpoint, {
    invalidates: [...LISTING_ENDPOINTS, getTradeEndpoint, listMatchesEndpoint],
    onSuccess() {
      showToast("Blocked. You can undo this in Settings.");
      onBlocked?.();
    },
  });

  function confirmBlock(): void {
    dialogs.showDialog({
      title: `Block ${displayName}?`,
      message:
        "You won't see each other's listings or be able to message. Open trades between you are cancelled.",
      actions: [
        {
          label: "Block",
          destructive: true,
          onPress: () => blockMutation.mutate({ params: { userId } }),
        },
      ],
    });
  }

  function openSafetyMenu(): void {
    dialogs.showDialog({
      title: displayName,
      actions: [
        {
          label: "Report",
          onPress: () =>
            navigation.navigate("Report", {
              targetType: "user",
              targetId: userId,
              summary: displayName,
            }),
        },
        { label: "Block", destructive: true, onPress: confirmBlock },
      ],
    });
  }

  return { confirmBlock, openSafetyMenu };
}
