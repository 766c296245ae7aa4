import AsyncStorage from '@react-native-async-storage/async-storage';

/** The version of every stored entry. Changing a stored shape needs a new version and a migration. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'sholaPass/';

/** Returns the validated value, or undefined if `data` is damaged. */
export type EntryParser<Value> = (data: unknown) => Value | undefined;

function decodeEntry<Value>(text: string | null, parse: EntryParser<Value>): Value | undefined {
  try {
    const { version, data } = JSON.parse(text ?? '') as { version: unknown; data: unknown };
    return version === FORMAT_VERSION ? parse(data) : undefined;
  } catch {
    return undefined;
  }
}

async function listKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX + keyPrefix));
}

export async function readEntry<Value>(key: string, parse: EntryParser<Value>): Promise<Value | undefined> {
  return decodeEntry(await AsyncStorage.getItem(KEY_PREFIX + key).catch(() => null), parse);
}

/** Reads every entry whose key starts with `keyPrefix`, skipping damaged ones. */
export async function readEntries<Value>(keyPrefix: string, parse: EntryParser<Value>): Promise<Value[]> {
  const keys = await listKeys(keyPrefix);
  if (keys.length === 0) return [];
  const values = (await AsyncStorage.multiGet(keys)).map(([, text]) => decodeEntry(text, parse));
  return values.filter((value) => value !== undefined);
}

export function writeEntry(key: string, data: unknown): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify({ version: FORMAT_VERSION, data }));
}

export function removeEntry(key: string): Promise<void> {
  return AsyncStorage.removeItem(KEY_PREFIX + key);
}

export async function removeEntries(keyPrefix: string): Promise<void> {
  const keys = await listKeys(keyPrefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
