export function createRecordFields(id: string) {
  return { id: `sample-${id}`, updatedAt: 1, deleted: false };
}
