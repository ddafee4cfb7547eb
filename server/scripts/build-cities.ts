// Writes data/cities.json. Codes and names are IBGE's; positions are from
// GeoNames (geonames.org, CC BY 4.0).
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { City } from '@aprumo/domain/api/shops';
import { fold } from '@aprumo/domain/typed/text';
import {
  getMunicipalities,
  type Municipality,
} from '@brazilian-utils/brazilian-utils/get-municipalities';
import { getTimezoneByState } from '@brazilian-utils/brazilian-utils/get-timezone-by-state';

interface Place {
  name: string;
  lat: string;
  lng: string;
  country: string;
  /** GeoNames' own number for the state. */
  admin1: string;
  /** The IBGE code of the municipality that the place lies in. */
  admin2: string;
}

// Towns that GeoNames lacks or misplaces.
const POSITIONS: Record<string, [number, number]> = {
  'Anhanguera/GO': [-18.33, -48.22],
  'Borá/SP': [-22.27, -50.54],
  'Colônia Leopoldina/AL': [-8.92, -35.72],
  'Graça Aranha/MA': [-5.41, -44.34],
  'Joca Claudino/PB': [-6.48, -38.48],
  'Juazeirinho/PB': [-7.06, -36.58],
  'Jutaí/AM': [-2.76, -66.76],
  'Mesquita/RJ': [-22.8, -43.46],
  'Mundo Novo/MS': [-23.94, -54.28],
  "Nova Brasilândia D'Oeste/RO": [-11.72, -62.31],
  'Palmeira dos Índios/AL': [-9.41, -36.63],
  'Pilões/RN': [-6.26, -38.05],
  'Pirapetinga/MG': [-21.66, -42.34],
  'Serra da Saudade/MG': [-19.44, -45.8],
};

const WESTERN_AMAZONAS = [
  'Atalaia do Norte',
  'Benjamin Constant',
  'Boca do Acre',
  'Eirunepé',
  'Envira',
  'Guajará',
  'Ipixuna',
  'Itamarati',
  'Jutaí',
  'Lábrea',
  'Pauini',
  'São Paulo de Olivença',
  'Tabatinga',
];

const places = (
  createRequire(import.meta.url)('cities.json') as Place[]
).filter((place) => place.country === 'BR');
const namesakes = new Map<string, Place[]>();
for (const place of places) {
  const name = fold(place.name);
  namesakes.set(name, [...(namesakes.get(name) ?? []), place]);
}

function positionOf({ code, name, stateCode }: Municipality): [number, number] {
  const known = POSITIONS[`${name}/${stateCode}`];
  if (known) return known;
  // GeoNames also lists districts, so the code alone is the last resort.
  const state = places.find((p) => p.admin2.startsWith(code.slice(0, 2)));
  const named = namesakes.get(fold(name)) ?? [];
  const place =
    named.find((p) => p.admin2 === code) ??
    named.find((p) => p.admin1 === state?.admin1) ??
    places.find((p) => p.admin2 === code);
  if (!place) throw new Error(`No position for ${name}/${stateCode}`);
  return [Number(place.lat), Number(place.lng)];
}

function timezoneOf({ name, stateCode }: Municipality): string {
  if (name === 'Fernando de Noronha') return 'America/Noronha';
  if (stateCode === 'AM' && WESTERN_AMAZONAS.includes(name)) {
    return 'America/Eirunepe';
  }
  const timezone = getTimezoneByState(stateCode);
  if (!timezone) throw new Error(`No time zone for ${stateCode}`);
  return timezone;
}

const cities = getMunicipalities().map((town): City => {
  const [lat, lng] = positionOf(town);
  return {
    id: Number(town.code),
    name: town.name,
    uf: town.stateCode,
    lat,
    lng,
    timezone: timezoneOf(town),
  };
});

writeFileSync(
  new URL('../data/cities.json', import.meta.url),
  `[\n${cities.map((city) => JSON.stringify(city)).join(',\n')}\n]\n`,
);
