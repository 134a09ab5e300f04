import { hasEqualFields, toCanonicalJson } from '../records/merge';
import { RECORD_RULES } from '../records/recordRules';
import {
  RECORD_TYPES,
  type RecordsByType,
  type RecordSet,
  type RecordType,
} from '../records/records';
import { followRedirect, type Redirects } from '../records/redirects';
import type { ResolvedLists } from '../records/resolveRecords';
import { SETTING_KEYS, type SettingKey, toSettings } from '../records/settings';
import type { Task } from '../tasks/task';

const RECORDS_PER_STEP = 2000;

export const EFFECT_KINDS = ['added', 'changed', 'deleted'] as const;

export interface TypeEffects<Item> {
  added: Item[];
  changed: { previous: Item; next: Item }[];
  /** `replacement` takes over the references to the deleted record. */
  deleted: { previous: Item; replacement: Item | undefined }[];
}

/** How a merge changes what the user sees. */
export interface MergeEffects {
  byType: { [Type in RecordType]: TypeEffects<RecordsByType[Type]> };
  /** A setting without a record has a value too, so settings are compared by value. */
  settingKeys: SettingKey[];
  /** The types with any effect. */
  types: RecordType[];
}

const INVISIBLE_FIELDS = new Set(['id', 'updatedAt', 'createdAt', 'timerStartedAt']);

function isSameValue(left: unknown, right: unknown): boolean {
  return left === right || toCanonicalJson(left) === toCanonicalJson(right);
}

function hasEqualVisibleFields(left: object, right: object): boolean {
  if (hasEqualFields(left, right)) return true;
  return Object.keys({ ...left, ...right }).every(
    (key) =>
      INVISIBLE_FIELDS.has(key) || isSameValue(Reflect.get(left, key), Reflect.get(right, key)),
  );
}

/**
 * `previous` and `next` are resolved, and `merged` holds the stored records of `next`. Each step
 * yields `progress`.
 */
export function* getMergeEffects(
  previous: RecordSet,
  next: RecordSet & ResolvedLists,
  merged: RecordSet,
  progress: number,
): Task<MergeEffects> {
  const redirectsByType: Partial<Record<RecordType, Redirects>> = next.redirects;
  const mapCategoryId = (id: string) => followRedirect(next.redirects.categories, id);

  function* compareType<Type extends RecordType>(type: Type) {
    const nextRecords: RecordSet = next;
    const nextById = new Map(nextRecords[type].map((record) => [record.id, record]));
    yield progress;
    const deletedIds = new Set(merged[type].filter(({ deleted }) => deleted).map(({ id }) => id));
    const effects: TypeEffects<RecordsByType[Type]> = { added: [], changed: [], deleted: [] };
    const keptIds = new Set<string>();
    let comparedCount = 0;
    for (const record of previous[type]) {
      if (comparedCount++ % RECORDS_PER_STEP === 0) yield progress;
      const successor = nextById.get(redirectsByType[type]?.get(record.id) ?? record.id);
      if (!successor || (successor.id !== record.id && deletedIds.has(record.id))) {
        effects.deleted.push({ previous: record, replacement: successor });
        continue;
      }
      keptIds.add(successor.id);
      const redirected = RECORD_RULES[type].mapCategoryIds?.(record, mapCategoryId) ?? record;
      if (!hasEqualVisibleFields(redirected, successor)) {
        effects.changed.push({ previous: record, next: successor });
      }
    }
    yield progress;
    effects.added = nextRecords[type].filter(({ id }) => !keptIds.has(id));
    return effects;
  }

  const byType = {} as MergeEffects['byType'];
  for (const type of RECORD_TYPES) Object.assign(byType, { [type]: yield* compareType(type) });
  const [previousSettings, nextSettings] = [
    toSettings(previous.settings),
    toSettings(next.settings),
  ];
  const settingKeys = SETTING_KEYS.filter(
    (key) => !isSameValue(previousSettings[key], nextSettings[key]),
  );
  const types = RECORD_TYPES.filter((type) =>
    type === 'settings'
      ? settingKeys.length > 0
      : EFFECT_KINDS.some((kind) => byType[type][kind].length > 0),
  );
  return { byType, settingKeys, types };
}
