import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { Modal, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUpdateProfile } from "../api/accounts";
import { useAddPasskey } from "../api/passkeys";
import {
  isPasskeyOfferOpenAtom,
  isPickerOpenAtom,
  isSavesPromptOpenAtom,
  newMatchAtom,
} from "../state/overlays";
import { useTheme } from "../theme/useTheme";
import { BadgeCelebration } from "./BadgeCelebration";
import { MatchCelebration } from "./MatchCelebration";
import { PASSKEY_PROMPT, PromptCard, SAVES_PROMPT } from "./PromptCard";
import { useBadgeQueue } from "./useBadgeQueue";

interface Overlay {
  content: ReactNode;
  dismiss(): void;
}

/** Returns the pending overlay with the highest priority. */
function useCurrentOverlay(): Overlay | null {
  const [newMatch, setNewMatch] = useAtom(newMatchAtom);
  const [isSavesPromptOpen, setIsSavesPromptOpen] = useAtom(isSavesPromptOpenAtom);
  const [isPasskeyOfferOpen, setIsPasskeyOfferOpen] = useAtom(isPasskeyOfferOpenAtom);
  const { nextBadgeCode, markCelebrated } = useBadgeQueue();
  const { mutate: updateProfile } = useUpdateProfile();
  const { mutate: addPasskey } = useAddPasskey();

  function answerSavesPrompt(showSaves: boolean): void {
    setIsSavesPromptOpen(false);
    updateProfile({ showSaves });
  }

  function answerPasskeyOffer(isAccepted: boolean): void {
    setIsPasskeyOfferOpen(false);
    if (isAccepted) addPasskey();
  }

  if (newMatch) {
    const dismiss = (): void => setNewMatch(null);
    return { dismiss, content: <MatchCelebration match={newMatch} onDismiss={dismiss} /> };
  }
  if (nextBadgeCode) {
    const dismiss = (): void => markCelebrated(nextBadgeCode);
    return {
      dismiss,
      content: <BadgeCelebration key={nextBadgeCode} code={nextBadgeCode} onDismiss={dismiss} />,
    };
  }
  if (isSavesPromptOpen) {
    return {
      dismiss: () => answerSavesPrompt(false),
      content: <PromptCard prompt={SAVES_PROMPT} onAnswer={answerSavesPrompt} />,
    };
  }
  if (isPasskeyOfferOpen) {
    return {
      dismiss: () => answerPasskeyOffer(false),
      content: <PromptCard prompt={PASSKEY_PROMPT} onAnswer={answerPasskeyOffer} />,
    };
  }
  return null;
}

/** The app's only Modal. iOS does not queue modals, so overlays are shown in it one at a time. */
export function OverlayHost(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const overlay = useCurrentOverlay();
  const isPickerOpen = useAtomValue(isPickerOpenAtom);
  if (!overlay || isPickerOpen) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Overfence"
      onRequestClose={overlay.dismiss}
    >
      <ScrollView
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={{
          flexGrow: 1,
          alignSelf: "center",
          justifyContent: "center",
          width: "100%",
          maxWidth: 390,
          padding: 20,
          paddingTop: insets.top + 20,
          paddingBottom: insets.bottom + 20,
        }}
      >
        {overlay.content}
      </ScrollView>
    </Modal>
  );
}
