import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import * as z from 'zod/mini';
import { isCommandPending, type Surface } from '../surface';

const payloadSchema = z.object({ commands: z.array(z.unknown()) });

/**
 * The durable queue is on the watch (`targets/watch/PhoneConnection.swift`). It sends all of its
 * commands again until a snapshot lists their ids, so this side can hold them in memory.
 */
export function createWatchSurface(): Surface {
  let receivedCommands: unknown[] = [];
  return {
    name: 'watch',
    readCommands: async () => receivedCommands,

    subscribe(requestUpdate) {
      function receivePayload(payload: unknown): void {
        receivedCommands.push(...(payloadSchema.safeParse(payload).data?.commands ?? []));
        requestUpdate();
      }
      watchEvents.addListener('message', receivePayload);
      watchEvents.addListener('user-info', (payloads) => payloads.forEach(receivePayload));
      // A context that was published before the watch app was installed did not reach it.
      watchEvents.addListener('installed', requestUpdate);
      watchEvents.addListener('reachability', requestUpdate);
    },

    async publish(snapshot) {
      receivedCommands = receivedCommands.filter((command) => isCommandPending(command, snapshot));
      updateApplicationContext({ snapshot: JSON.stringify(snapshot) });
    },
  };
}
