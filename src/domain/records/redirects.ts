import type { SyncedRecord } from './records';

/** Maps the id of a replaced or duplicate record to the id that references to it resolve to. */
export type Redirects = ReadonlyMap<string, string>;

export function followRedirect(redirects: Redirects, id: string): string {
  return redirects.get(id) ?? id;
}

/** Maps each tombstone that names a replacement to that one, which can be a tombstone too. */
export function getReplacementIds(records: readonly SyncedRecord[]): Map<string, string> {
  return new Map(
    records.flatMap(({ id, deleted, replacedById }) =>
      deleted && replacedById ? [[id, replacedById] as const] : [],
    ),
  );
}

/** Returns `id` and its successive replacements. In a cycle, each id is listed once. */
export function listReplacementChain(replacementIds: Redirects, id: string): string[] {
  const chain = [id];
  for (
    let next = replacementIds.get(id);
    next && !chain.includes(next);
    next = replacementIds.get(next)
  ) {
    chain.push(next);
  }
  return chain;
}

/** Maps each id to the end of its chain. */
export function toRedirects(replacementIds: Redirects): Redirects {
  return new Map(
    [...replacementIds.keys()].map((id) => [
      id,
      listReplacementChain(replacementIds, id).pop() ?? id,
    ]),
  );
}
