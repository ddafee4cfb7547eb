/** Repeatable chance: the same seed gives the same data. */
export class Chance {
  constructor(private state: number) {}

  /** From 0 up to, but not including, 1. */
  next(): number {
    this.state = (this.state * 48271) % 2147483647;
    return this.state / 2147483647;
  }

  below(count: number): number {
    return Math.floor(this.next() * count);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)] as Item;
  }

  /** Earlier items come up more often. */
  favourite<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.next() ** 2 * items.length)] as Item;
  }
}

export const FIRST_NAMES =
  'João Pedro Gabriel Matheus Felipe Gustavo André Bruno Vinícius Eduardo Marcelo Rodrigo Henrique Leandro Fábio Otávio Renan Samuel Vitor Daniel Arthur Miguel Heitor Ricardo Sérgio Márcio Antônio Luiz Murilo Wesley'.split(
    ' ',
  );
export const SURNAMES =
  'Silva Santos Oliveira Pereira Costa Rodrigues Gomes Ribeiro Carvalho Araújo Barbosa Moreira Cardoso Freitas Vieira Mendes Teixeira Nogueira Azevedo Conceição'.split(
    ' ',
  );

export const fullName = (chance: Chance): string =>
  `${chance.pick(FIRST_NAMES)} ${chance.pick(SURNAMES)}`;
