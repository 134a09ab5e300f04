import {
  addAppIntentListener,
  getPendingInvocationsAsync,
  removePendingInvocationAsync,
  setEntityCatalogAsync,
} from 'expo-app-intents';
import { isCommandPending, type Surface } from '../surface';

/** Siri, Shortcuts and the Action button. The Swift side is in `app-intents/`. */
export const intentSurface: Surface = {
  name: 'appIntents',
  subscribe: (requestUpdate) => void addAppIntentListener(requestUpdate),

  async readCommands() {
    return (await getPendingInvocationsAsync()).map(({ params }) => params);
  },

  async publish(snapshot) {
    for (const { id, params } of await getPendingInvocationsAsync()) {
      if (!isCommandPending(params, snapshot)) await removePendingInvocationAsync(id);
    }
    // A catalog is the library's only channel from JavaScript to an intent.
    await setEntityCatalogAsync('snapshot', [
      { id: 'current', title: 'Snapshot', metadata: { json: JSON.stringify(snapshot) } },
    ]);
    await setEntityCatalogAsync(
      'category',
      snapshot.activeCategories.map(({ id, name }) => ({ id, title: name })),
    );
  },
};
