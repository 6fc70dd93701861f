import { Alert, type AlertButton } from "react-native";
import type { DialogService } from "../src/services/dialogs";

export const alertDialogs: DialogService = {
  showDialog({ title, message, cancelLabel = "Cancel", actions }) {
    const actionButtons = actions.map(({ label, destructive, onPress }): AlertButton => ({
      text: label,
      style: destructive ? "destructive" : "default",
      onPress,
    }));
    Alert.alert(title, message, [{ text: cancelLabel, style: "cancel" }, ...actionButtons], {
      cancelable: true,
    });
  },
};
