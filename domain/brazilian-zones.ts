/** Brazil's four clocks, each by the zone that gives it its name. */
export const brazilianClocks = [
  { timezone: 'America/Sao_Paulo', utcOffsetMin: -180, name: 'Brasília' },
  { timezone: 'America/Manaus', utcOffsetMin: -240, name: 'Manaus' },
  { timezone: 'America/Rio_Branco', utcOffsetMin: -300, name: 'Rio Branco' },
  {
    timezone: 'America/Noronha',
    utcOffsetMin: -120,
    name: 'Fernando de Noronha',
  },
] as const;

export const brazilianZones = [
  ...brazilianClocks.map(({ timezone }) => timezone),
  'America/Araguaina',
  'America/Bahia',
  'America/Belem',
  'America/Boa_Vista',
  'America/Campo_Grande',
  'America/Cuiaba',
  'America/Eirunepe',
  'America/Fortaleza',
  'America/Maceio',
  'America/Porto_Velho',
  'America/Recife',
  'America/Santarem',
] as const;
