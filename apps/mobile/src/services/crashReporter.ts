export interface CrashReporter {
  reportError(error: Error): void;
  setUserId(userId: string | undefined): void;
}
