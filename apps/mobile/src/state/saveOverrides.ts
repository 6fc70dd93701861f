import { atomWithReset } from "jotai/utils";

export interface SaveOverride {
  saved: boolean;
  isSyncing: boolean;
}

/** The user's latest choice by listing id. It outranks responses, which may predate the tap. */
export const saveOverridesAtom = atomWithReset<Record<string, SaveOverride>>({});
