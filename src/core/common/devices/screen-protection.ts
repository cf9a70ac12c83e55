export interface ScreenProtection {
  /** Keeps the app's content out of the app switcher for as long as the root view is mounted. */
  hideFromAppSwitcher(): Promise<void>;
  /** Hides or shows open confirmation dialogs that the system draws above the lock screen. */
  setDialogsHidden(isHidden: boolean): Promise<void>;
}
