import { createStore } from 'zustand/vanilla';
import type { ConfirmationRequest, Dialogs } from '../../src/services/dialogs';

interface OpenDialog extends ConfirmationRequest {
  close: (isConfirmed: boolean) => void;
}

/** Holds the dialog that `DialogHost` shows. */
export const dialogStore = createStore<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export const browserDialogs: Dialogs = {
  /** A new request dismisses an open dialog. */
  requestConfirmation(request) {
    dialogStore.getState().dialog?.close(false);
    return new Promise((resolve) => {
      function close(isConfirmed: boolean) {
        dialogStore.setState({ dialog: null });
        resolve(isConfirmed);
      }
      dialogStore.setState({ dialog: { ...request, close } });
    });
  },
};
