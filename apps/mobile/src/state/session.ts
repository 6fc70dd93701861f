import { atom } from "jotai";
import type { Session } from "../services/sessionStore";

export const sessionAtom = atom<Session | null>(null);
