import { atomWithReset } from "jotai/utils";

export interface SaveOverride {
  saved: boolean;
  isSyncing: boolean;
}

/** The user's latest choice by listing id. It outranks the cache until the cache has it too. */
export const saveOverridesAtom = atomWithReset<Record<string, SaveOverride>>({});
