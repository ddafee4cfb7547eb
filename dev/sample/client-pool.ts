import { randomUUID } from 'node:crypto';
import { addDays, type Day } from '@aprumo/domain/days';
import type { VisitSource } from '@aprumo/domain/visit';
import type { appointments } from '@aprumo/server/models/appointments';
import { samplePhone } from './acting';
import { SURNAMES, fullName, type Chance } from './chance';

const MIN_RETURN_DAYS = 14;
const RETURN_SPREAD_DAYS = 18;
const NEW_CLIENT_RATE = 0.08;
const WALK_IN_PHONE_RATE = 0.7;

/** The columns of an appointment that identify its client. */
type ClientColumns = Pick<
  typeof appointments.$inferInsert,
  'source' | 'customerId' | 'walkInName' | 'walkInPhone'
>;

interface SampleClient {
  columns: ClientColumns;
  barberId: string;
  /** The earliest day of the next visit. */
  dueOn: Day;
}

/** One shop's clients. Each stays with one barber and returns every few weeks. */
export class ClientPool {
  /** The user rows to insert before the appointments that reference them. */
  readonly accounts: { id: string; name: string; phone: string }[] = [];
  private readonly clients: SampleClient[] = [];
  private readonly usedNames = new Set<string>();

  constructor(
    private readonly random: Chance,
    private readonly sources: VisitSource[],
  ) {}

  /** Call it with `day` in ascending order. */
  pickClient(barberId: string, day: Day): ClientColumns {
    const dueClients = this.clients.filter(
      (client) => client.barberId === barberId && client.dueOn <= day,
    );
    const isNew =
      dueClients.length === 0 || this.random.next() < NEW_CLIENT_RATE;
    const client = isNew
      ? { columns: this.createColumns(), barberId, dueOn: day }
      : this.random.pick(dueClients);
    if (isNew) this.clients.push(client);
    client.dueOn = addDays(
      day,
      MIN_RETURN_DAYS + this.random.below(RETURN_SPREAD_DAYS),
    );
    return client.columns;
  }

  private createColumns(): ClientColumns {
    const source = this.random.pick(this.sources);
    const name = this.createUniqueName();
    if (source === 'manual') {
      const hasPhone = this.random.next() < WALK_IN_PHONE_RATE;
      return {
        source,
        walkInName: name,
        walkInPhone: hasPhone ? samplePhone() : null,
      };
    }
    const id = randomUUID();
    this.accounts.push({ id, name, phone: samplePhone() });
    return { source, customerId: id };
  }

  private createUniqueName(): string {
    let name = fullName(this.random);
    while (this.usedNames.has(name)) {
      const surname = this.random.pick(SURNAMES);
      if (!name.includes(surname)) name += ` ${surname}`;
    }
    this.usedNames.add(name);
    return name;
  }
}
