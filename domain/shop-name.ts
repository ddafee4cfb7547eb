import { fold } from './typed/text';

// Most names hold one of these, so they tell no shop from another.
const GENERIC_WORDS = new Set(
  'barbearia barbearias barber barbers barbershop barbeiro barbeiros shop salao studio a o e de da do das dos the'.split(
    ' ',
  ),
);

/** The folded words that set a name apart; empty if it has none. */
export function distinctiveWords(name: string): string {
  return fold(name)
    .split(' ')
    .filter((word) => !GENERIC_WORDS.has(word))
    .join(' ');
}

/** What the name search matches against. */
export const searchNameOf = (name: string): string =>
  distinctiveWords(name) || fold(name);

export function slugOf(name: string): string {
  return fold(name).slice(0, 40).trim().replaceAll(' ', '-') || 'barbearia';
}
