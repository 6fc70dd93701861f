import { DRAFT_TIMEOUT_MS, generateDraftEndpoint, type GeneratedDraft } from "@overfence/contract";
import { useEffect, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { useApiClient } from "../../../api/apiClient";
import { useServices } from "../../../services/services";
import { hasLocalFile, type ComposerPhoto } from "../composerValues";
import { setFormValues, type ComposerForm } from "../useComposerForm";
import { applyGeneratedDraft, isFieldEdited, undoGeneratedDraft } from "./draftedFields";

type AssistantState =
  | { status: "idle" | "pending" }
  | { status: "drafted"; draft: GeneratedDraft }
  | { status: "failed"; error: unknown };

interface DraftAssistant {
  state: AssistantState;
  hasCoverFile: boolean;
  requestDraft(): Promise<void>;
  undoDraft(): void;
}

export function useDraftAssistant(form: ComposerForm): DraftAssistant {
  const { sendRequest } = useApiClient();
  const services = useServices();
  const [[cover], type] = useWatch({ control: form.control, name: ["photos", "type"] });
  const [state, setState] = useState<AssistantState>({ status: "idle" });
  const activeRequest = useRef<AbortController | null>(null);

  // A new cover or type, or leaving the screen, makes a pending response and the alternatives obsolete.
  useEffect(
    () => () => {
      activeRequest.current?.abort();
      activeRequest.current = null;
      setState({ status: "idle" });
    },
    [cover?.fileName, type],
  );

  async function fetchDraft(photo: ComposerPhoto, signal: AbortSignal): Promise<GeneratedDraft> {
    const values = form.getValues();
    const formData = await services.photos.createPhotoForm(photo);
    formData.append("type", values.type);
    formData.append("hint", values.hint);
    formData.append("itemName", isFieldEdited(values, "title") ? values.title : values.itemName);
    return sendRequest(generateDraftEndpoint, { formData, signal });
  }

  async function requestDraft(): Promise<void> {
    if (!cover) return;
    const request = new AbortController();
    activeRequest.current?.abort();
    activeRequest.current = request;
    const timer = setTimeout(() => request.abort(), DRAFT_TIMEOUT_MS);
    setState({ status: "pending" });
    try {
      const draft = await fetchDraft(cover, request.signal);
      if (activeRequest.current !== request) return;
      setFormValues(form, applyGeneratedDraft(form.getValues(), draft));
      setState({ status: "drafted", draft });
    } catch (error) {
      if (activeRequest.current === request) setState({ status: "failed", error });
    } finally {
      clearTimeout(timer);
    }
  }

  function undoDraft(): void {
    setFormValues(form, undoGeneratedDraft(form.getValues()));
    setState({ status: "idle" });
  }

  return {
    state,
    hasCoverFile: cover !== undefined && hasLocalFile(cover),
    requestDraft,
    undoDraft,
  };
}
