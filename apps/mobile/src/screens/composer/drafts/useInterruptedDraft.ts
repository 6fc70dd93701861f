import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useCurrentUser } from "../../../api/accounts";
import { useServices } from "../../../services/services";
import { loadDrafts } from "./storedDrafts";

/** Reopens the draft whose picker was open when the system killed the app. */
export function useInterruptedDraft(): void {
  const navigation = useNavigation();
  const { draftStore, crashReporter } = useServices();
  const userId = useCurrentUser().id;

  useEffect(() => {
    loadDrafts(draftStore, userId).then((drafts) => {
      const draft = drafts.find(({ values }) => values.awaitingPicker);
      if (draft) navigation.navigate("CreateListing", { draft });
    }, crashReporter.reportError);
  }, [draftStore, crashReporter, userId, navigation]);
}
