import AsyncStorage from '@react-native-async-storage/async-storage';
import { logError } from '../logger';
import type { Parser } from '../parser';

/** The version that is written. Entries of every version are read. */
const FORMAT_VERSION = 2;
const KEY_PREFIX = 'sholaPass/';

interface Entry {
  version: number;
  data: unknown;
}

// A copy of AsyncStorage. It lets a store read its entry synchronously, whenever its module is first used.
const textsByKey = new Map<string, string>();

function decodeEntry(key: string): Entry | undefined {
  try {
    return JSON.parse(textsByKey.get(key) ?? 'null') ?? undefined;
  } catch (error) {
    logError('entry_damaged', error);
    return undefined;
  }
}

export async function loadEntries(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  // One unreadable row fails Android's whole batch, so each key is then read on its own.
  const readSingly = async (key: string) => [key, await AsyncStorage.getItem(key).catch(() => null)] as const;
  const pairs =
    keys.length === 0 ? [] : await AsyncStorage.multiGet(keys).catch(() => Promise.all(keys.map(readSingly)));
  textsByKey.clear();
  for (const [key, text] of pairs) if (text) textsByKey.set(key.slice(KEY_PREFIX.length), text);
}

function listKeys(keyPrefix: string): string[] {
  return [...textsByKey.keys()].filter((key) => key.startsWith(keyPrefix));
}

export function readEntry<Value>(key: string, parse: Parser<Value>): Value | undefined {
  const entry = decodeEntry(key);
  return entry?.data === undefined || entry.data === null ? undefined : parse(entry.data);
}

/** Reads every entry whose key starts with `keyPrefix`, skipping damaged ones. */
export function readEntries<Value>(keyPrefix: string, parse: Parser<Value>): Value[] {
  return listKeys(keyPrefix)
    .map((key) => readEntry(key, parse))
    .filter((value) => value !== undefined);
}

export function writeEntry(key: string, data: unknown): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, data });
  textsByKey.set(key, text);
  return AsyncStorage.setItem(KEY_PREFIX + key, text);
}

export function removeEntry(key: string): Promise<void> {
  textsByKey.delete(key);
  return AsyncStorage.removeItem(KEY_PREFIX + key);
}

export async function removeEntries(keyPrefix: string): Promise<void> {
  await Promise.all(listKeys(keyPrefix).map(removeEntry));
}

/** Moves data between entries. A new field of one entry needs no migration: its parser supplies a default. */
export interface StorageMigration {
  fromVersion: number;
  keyPattern: RegExp;
  /** Returns the entries that replace this one. It can run again if the app is killed meanwhile. */
  migrate(data: unknown, keyMatch: RegExpExecArray): [key: string, data: unknown][];
}

async function replaceEntry(key: string, replacements: [key: string, data: unknown][]): Promise<void> {
  const ownReplacement = replacements.find(([otherKey]) => otherKey === key);
  await Promise.all(
    replacements.filter((pair) => pair !== ownReplacement).map((pair) => writeEntry(...pair)),
  );
  // Last, so that the data is in at least one entry at every moment.
  await (ownReplacement ? writeEntry(...ownReplacement) : removeEntry(key));
}

/** Returns whether any entry needed a migration. */
export async function migrateEntries(migrations: readonly StorageMigration[]): Promise<boolean> {
  let hasMigrated = false;
  for (const { fromVersion, keyPattern, migrate } of migrations) {
    for (const key of listKeys('')) {
      const keyMatch = keyPattern.exec(key);
      const entry = keyMatch && decodeEntry(key);
      if (!keyMatch || entry?.version !== fromVersion) continue;
      hasMigrated = true;
      try {
        await replaceEntry(key, migrate(entry.data, keyMatch));
      } catch (error) {
        logError('migration_failed', error);
      }
    }
  }
  return hasMigrated;
}
