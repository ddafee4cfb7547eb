import type { City } from '@aprumo/domain/api/shops';
import { limits } from '@aprumo/domain/limits';
import { fold } from '@aprumo/domain/typed/text';
import table from '../../data/cities.json' with { type: 'json' };

const CAPITALS = new Set([
  1100205, 1200401, 1302603, 1400100, 1501402, 1600303, 1721000, 2111300,
  2211001, 2304400, 2408102, 2507507, 2611606, 2704302, 2800308, 2927408,
  3106200, 3205309, 3304557, 3550308, 4106902, 4205407, 4314902, 5002704,
  5103403, 5208707, 5300108,
]);

const cities: City[] = table;
const byId = new Map(cities.map((city) => [city.id, city]));

/** Without spaces, "d oeste", "d'Oeste" and "doeste" are all the same. */
function squeeze(folded: string): string {
  return folded.replaceAll(' ', '');
}

const entries = cities.map((city) => {
  const words = fold(city.name).split(' ');
  return {
    city,
    uf: city.uf.toLowerCase(),
    name: words.join(''),
    // The name from each later word on: "preto" finds Ribeirão Preto.
    tails: words.slice(1).map((_, i) => words.slice(i + 1).join('')),
  };
});

/** Lower is better; Infinity is no match. */
function closeness(entry: (typeof entries)[number], typed: string): number {
  if (entry.name === typed) return CAPITALS.has(entry.city.id) ? 0 : 1;
  const rank = CAPITALS.has(entry.city.id) ? 2 : 4;
  if (entry.name.startsWith(typed)) return rank;
  return entry.tails.some((tail) => tail.startsWith(typed))
    ? rank + 1
    : Infinity;
}

export function findCity(id: number): City | undefined {
  return byId.get(id);
}

/** Whole names first, then capitals. The text may end with the state. */
export function searchCities(q: string): City[] {
  const folded = fold(q);
  if (!folded) return [];
  const whole = squeeze(folded);
  // "sao pa" may be São Paulo half typed, or a town in Pará: try both.
  const [, beforeState = '', state] = /^(.+) ([a-z]{2})$/.exec(folded) ?? [];
  const name = squeeze(beforeState);
  return entries
    .map((entry) => ({
      city: entry.city,
      rank: Math.min(
        closeness(entry, whole),
        entry.uf === state ? closeness(entry, name) : Infinity,
      ),
    }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, limits.pageSize)
    .map(({ city }) => city);
}
