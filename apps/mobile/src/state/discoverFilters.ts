import type { Category, ListingType } from "@overfence/contract";
import { atomWithReset } from "jotai/utils";

export interface DiscoverFilters {
  keyword: string;
  category?: Category;
  type?: ListingType;
}

export const discoverFiltersAtom = atomWithReset<DiscoverFilters>({ keyword: "" });
