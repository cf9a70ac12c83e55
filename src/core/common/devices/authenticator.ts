export type AuthenticationResult = 'success' | 'failure' | 'not-enrolled';

/** The device's own lock: biometrics or its passcode. */
export interface Authenticator {
  /** True if the device has biometrics or only a passcode. */
  isEnrolled(): Promise<boolean>;
  /** Shows the system prompt. A cancelled or denied prompt is a `failure`. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
