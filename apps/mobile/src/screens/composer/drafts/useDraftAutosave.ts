import { useEffect, useRef } from "react";
import { useDebouncedCallback } from "use-debounce";
import { showToast } from "../../../components/toast";
import type { DraftKey } from "../../../services/draftStore";
import { useServices } from "../../../services/services";
import { subscribeToAppState } from "../../../state/useIsAppActive";
import { hasContent } from "../composerValues";
import type { ComposerForm } from "../useComposerForm";
import { saveDraft } from "./storedDrafts";

const AUTOSAVE_DELAY_MS = 300;

interface DraftAutosave {
  saveNow(): Promise<void>;
  /** Deletes the draft and stops saving it. */
  deleteDraft(): Promise<void>;
}

/** Saves the form after each change, on backgrounding and on leaving the screen. */
export function useDraftAutosave(form: ComposerForm, key: DraftKey): DraftAutosave {
  const { draftStore } = useServices();
  const isDeleted = useRef(false);

  async function saveNow(): Promise<void> {
    const values = form.getValues();
    const shouldKeep = !isDeleted.current && hasContent(values);
    try {
      await (shouldKeep ? saveDraft(draftStore, key, values) : draftStore.deleteDraft(key));
    } catch {
      showToast("We couldn't save your draft. Is your phone's storage full?", "danger");
    }
  }

  const scheduleSave = useDebouncedCallback(saveNow, AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_DELAY_MS,
  });
  const { subscribe } = form;
  useEffect(() => {
    const unsubscribeFromForm = subscribe({
      formState: { values: true },
      callback: () => void scheduleSave(),
    });
    const unsubscribeFromAppState = subscribeToAppState(() => void scheduleSave.flush());
    return () => {
      unsubscribeFromForm();
      unsubscribeFromAppState();
      void scheduleSave.flush();
    };
  }, [subscribe, scheduleSave]);

  function deleteDraft(): Promise<void> {
    isDeleted.current = true;
    return saveNow();
  }

  return { saveNow, deleteDraft };
}
