import type { Appointment } from '@aprumo/domain/api/appointments';
import type { Service } from '@aprumo/domain/api/services';
import { billLine, type BillLine } from '@aprumo/domain/bill';
import { totals, type PaymentMethod } from '@aprumo/domain/visit';
import { useState } from 'react';
import type { Completion } from './use-visit-status';

export interface Bill {
  lines: (BillLine & { added: boolean })[];
  totalCents: number;
  method: PaymentMethod | null;
  /** A service was added or a price changed. */
  altered: boolean;
  /** Null while a price cannot be read. */
  completion: Completion | null;
  setMethod: (method: PaymentMethod | null) => void;
  add: (service: Service) => void;
  remove: (serviceId: string) => void;
  typePrice: (serviceId: string, text: string) => void;
}

/** What a visit is about to be completed with. */
export function useBill(visit: Appointment): Bill {
  const [method, setMethod] = useState<PaymentMethod | null>(null);
  const [added, setAdded] = useState<Service[]>([]);
  const [typed, setTyped] = useState<Record<string, string | undefined>>({});

  const lines = [
    ...visit.services,
    ...added.map((service) => ({ ...service, serviceId: service.id })),
  ].map((service, index) => ({
    ...billLine(service, typed[service.serviceId]),
    added: index >= visit.services.length,
  }));
  const prices = lines
    .filter(({ repriced }) => repriced)
    .map(({ serviceId, priceCents }) => ({ serviceId, priceCents }));

  return {
    lines,
    totalCents: totals(lines).priceCents,
    method,
    altered: added.length > 0 || prices.length > 0,
    completion: lines.some(({ problem }) => problem)
      ? null
      : {
          paymentMethod: method,
          addedServiceIds: added.map(({ id }) => id),
          prices,
        },
    setMethod,
    add: (service) => setAdded([...added, service]),
    remove(serviceId) {
      setAdded(added.filter(({ id }) => id !== serviceId));
      setTyped({ ...typed, [serviceId]: undefined });
    },
    typePrice: (serviceId, text) =>
      setTyped((all) => ({ ...all, [serviceId]: text })),
  };
}
