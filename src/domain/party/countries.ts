import countries from 'i18n-iso-countries/index';
import english from 'i18n-iso-countries/langs/en.json';
import { INDIA } from './passenger';

countries.registerLocale(english);

export function isCountryCode(code: string): boolean {
  return Object.hasOwn(countries.getAlpha2Codes(), code);
}

export function getCountryName(code: string): string {
  return countries.getName(code, 'en') ?? code;
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[^a-z]/gi, '')
    .toLowerCase();
}

/** Returns the codes of countries with a name or alias containing `searchText`, prefix matches first. */
export function searchCountries(searchText: string): string[] {
  const term = normalizeForSearch(searchText);
  return Object.entries(countries.getNames('en', { select: 'all' }))
    .map(([code, names]) => ({ code, names: names.map(normalizeForSearch) }))
    .filter(({ names }) => names.some((name) => name.includes(term)))
    .map(({ code, names }) => {
      const prefixRank = names.some((name) => name.startsWith(term)) ? 0 : 1;
      return { code, sortKey: `${prefixRank}${code === INDIA ? '' : names[0]}` };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ code }) => code);
}
