export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

/** Shows a confirmation dialog. Resolves to `false` if the dialog is cancelled or dismissed. */
export type Confirm = (request: ConfirmationRequest) => Promise<boolean>;
