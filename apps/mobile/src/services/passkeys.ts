/** Options and credentials are in WebAuthn's JSON form. Null means that the user cancelled. */
export interface PasskeyService {
  isSupported(): boolean;
  getDeviceName(): string;
  createCredential(options: object): Promise<object | null>;
  getCredential(options: object): Promise<object | null>;
}
