import { calls } from '@aprumo/domain/api/index';
import { z } from 'zod';
import { MANAUS, everyDay, newPhone } from './builders';
import { PHOTO } from './busy-shop';
import { TODAY, at } from './time';

/** A good value for each field, by its name. Undefined leaves it out. */
const goodValues = ({ ids }) => ({
  ...ids,
  serviceIds: [ids.serviceId],
  ids: [ids.entryId],
  addedServiceIds: [],
  prices: [{ serviceId: ids.serviceId, priceCents: 4000 }],
  services: [{ name: 'Corte', priceCents: 4000, durationMin: 30 }],
  hours: everyDay('08:00', '19:00', {
    breakStarts: '12:00',
    breakEnds: '13:00',
  }),
  name: 'Nome',
  displayName: 'Nome',
  walkInName: 'Nome',
  guestName: 'Nome',
  q: 'ze',
  description: 'Texto',
  address: 'Rua A, 1',
  district: 'Centro',
  note: 'Texto',
  reason: 'Texto',
  category: 'Produtos',
  identifier: newPhone(),
  phone: newPhone(),
  walkInPhone: newPhone(),
  pixKey: 'pix@example.com',
  code: '000000',
  confirmation: 'EXCLUIR',
  token: 'receipt',
  pushToken: 'token',
  signedPayload: 'a.b.c',
  message: { data: 'e30=' },
  cityId: MANAUS,
  lat: -3.1,
  lng: -60,
  start: at('15:00'),
  date: TODAY,
  from: TODAY,
  to: TODAY,
  startTime: '16:00',
  endTime: '17:00',
  priceCents: 4000,
  amountCents: 1000,
  expectedCents: 1000,
  durationMin: 30,
  commissionPct: 35,
  dayOfMonth: 5,
  position: 0,
  cursor: undefined,
  preview: undefined,
});

const getSchemaFields = (schema) =>
  schema ? z.toJSONSchema(schema, { io: 'input' }).properties : {};

function buildExampleFields(schema, values) {
  const entries = Object.entries(getSchemaFields(schema)).map(
    ([name, field]) => {
      const { enum: choices, type } = field.anyOf?.[0] ?? field;
      if (choices) return [name, choices[0]];
      if (type === 'boolean') return [name, true];
      if (!(name in values))
        throw new Error(`goodValues has no entry for the field "${name}"`);
      return [name, values[name]];
    },
  );
  return Object.fromEntries(entries);
}

/** A well-formed request of any call, aimed at the records of a busy shop. */
export function exampleOf(name, scene) {
  const call = calls[name];
  const values = goodValues(scene);
  const inPath = {
    ...scene.ids,
    slug: scene.shop.slug,
    code: scene.invited.code,
  };
  if (name.endsWith('/invite')) inPath.barberId = scene.invited.barberId;
  const params = [...name.matchAll(/:(\w+)/g)].map(([, param]) => {
    if (!inPath[param]) throw new Error(`Give the busy shop a "${param}"`);
    return [param, inPath[param]];
  });
  return {
    params: Object.fromEntries(params),
    query: buildExampleFields(call.query, values),
    body: call.upload
      ? PHOTO
      : call.body && buildExampleFields(call.body, values),
  };
}

export function sendExample(person, name, { params, query, body }) {
  const [method, template] = name.split(' ');
  const path = template.replace(/:(\w+)/g, (_, param) =>
    encodeURIComponent(String(params[param]).toWellFormed()),
  );
  const search = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value !== undefined),
  );
  return person.send(method, `${path}?${search}`, body);
}
