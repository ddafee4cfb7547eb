import { expect, test } from 'vitest';
import table from '../../data/cities.json';
import { findCity, searchCities } from './cities';

const labels = (q: string) => searchCities(q).map((c) => `${c.name}/${c.uf}`);

test('every municipality is there once, inside Brazil', () => {
  expect(new Set(table.map((city) => city.id)).size).toBe(5571);
  expect(
    table.filter(
      (c) => !(c.lat > -34 && c.lat < 6 && c.lng > -74 && c.lng < -32),
    ),
  ).toEqual([]);
});

test.each([
  ['sao paulo - sp', 'São Paulo/SP'],
  [' SÃO  PAULO/SP ', 'São Paulo/SP'],
  ['São Paulo – SP', 'São Paulo/SP'],
  ['sao pa', 'São Paulo/SP'],
  ["santa bárbara d'oeste", "Santa Bárbara d'Oeste/SP"],
  ['santa barbara d oeste', "Santa Bárbara d'Oeste/SP"],
  ['santa barbara doeste, sp', "Santa Bárbara d'Oeste/SP"],
  ['embu guacu', 'Embu-Guaçu/SP'],
  ['belem', 'Belém/PA'],
  ['belem pb', 'Belém/PB'],
  ['palmas', 'Palmas/TO'],
  ['campo grande', 'Campo Grande/MS'],
  ['janeiro', 'Rio de Janeiro/RJ'],
  ['man', 'Manaus/AM'],
])('"%s" finds %s first', (typed, first) => {
  expect(labels(typed)[0]).toBe(first);
});

test.each(['', ' - ', 'xyzw'])('"%s" finds nothing', (typed) => {
  expect(labels(typed)).toEqual([]);
});

test.each([
  [3550308, 'America/Sao_Paulo'],
  [1302603, 'America/Manaus'],
  [1304062, 'America/Eirunepe'],
  [1200401, 'America/Rio_Branco'],
  [2605459, 'America/Noronha'],
  [1, undefined],
])('city %i keeps the time of %s', (id, timezone) => {
  expect(findCity(id)?.timezone).toBe(timezone);
});
