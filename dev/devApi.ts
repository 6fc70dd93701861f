export const DEFAULT_API_PORT = "3000";

export interface TestLogin {
  id: string;
  displayName: string;
  isModerator: number;
}

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** The response of `GET /dev/state`. */
export interface DevState {
  logins: TestLogin[];
  latestMail: ReceivedMail | null;
}
