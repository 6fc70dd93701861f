import type { Match } from "@overfence/contract";
import { atom } from "jotai";
import { atomWithReset } from "jotai/utils";

export const newMatchAtom = atomWithReset<Match | null>(null);
export const isSavesPromptOpenAtom = atomWithReset(false);
export const isPasskeyOfferOpenAtom = atomWithReset(false);

/** Overlays wait while this is true, because iOS cannot present a modal beside the system picker. */
export const isPickerOpenAtom = atom(false);
