export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Resolves to `false` when the user cancels or dismisses the dialog. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}
