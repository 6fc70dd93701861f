export interface Session {
  token: string;
  userId: string;
}

export interface SessionStore {
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  deleteSession(): Promise<void>;
}
