import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useServices } from "../services/services";

/** Asks before leaving a screen with unsaved changes. Call the returned function once they are saved. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSaved.current) return leaveScreen();
    dialogs.showDialog({
      title: "Discard your changes?",
      cancelLabel: "Keep editing",
      actions: [{ label: "Discard", destructive: true, onPress: leaveScreen }],
    });
  });

  return () => {
    isSaved.current = true;
  };
}
