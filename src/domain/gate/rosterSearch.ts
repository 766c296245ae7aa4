import { hasIndianScript, toSearchCode, toSearchText, toSoundKey } from '@/domain/common/searchText';
import type { RosterEntry } from './roster';

interface SearchKeys {
  names: string;
  /** Sound keys of every name, and of those in an Indian script. */
  sounds: string;
  indianSounds: string;
  codes: string;
}

const keysByEntry = new WeakMap<RosterEntry, SearchKeys>();

function getSearchKeys(entry: RosterEntry): SearchKeys {
  let keys = keysByEntry.get(entry);
  if (!keys) {
    const names = toSearchText([entry.leadName, ...entry.passengers.map(({ name }) => name)].join(' '));
    keys = {
      names,
      sounds: ` ${toSoundKey(names)}`,
      indianSounds: ` ${toSoundKey(names.split(' ').filter(hasIndianScript).join(' '))}`,
      codes: [entry.id, entry.vehicle?.regNumber, entry.leadContact.replace(/\W/g, '')]
        .join(' ')
        .toLowerCase(),
    };
    keysByEntry.set(entry, keys);
  }
  return keys;
}

/** Indexes `entries`, and returns a search by any passenger's name, the phone number, the vehicle or the booking ID. */
export function createRosterSearch(
  entries: readonly RosterEntry[],
): (query: string) => readonly RosterEntry[] {
  const index = entries.map((entry) => ({ entry, ...getSearchKeys(entry) }));
  return (query) => {
    const code = toSearchCode(query);
    if (!code) return entries;
    const words = toSearchText(query)
      .split(' ')
      .map((text) => ({ text, sound: ` ${toSoundKey(text)}`, isIndian: hasIndianScript(text) }));
    return index
      .filter(
        ({ names, sounds, indianSounds, codes }) =>
          codes.includes(code) ||
          words.every(
            ({ text, sound, isIndian }) =>
              names.includes(text) ||
              (sound.length > 1 && (isIndian ? sounds : indianSounds).includes(sound)),
          ),
      )
      .map(({ entry }) => entry);
  };
}
