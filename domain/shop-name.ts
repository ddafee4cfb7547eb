import { fold } from './typed/text';

// Most names hold one of these, so they tell no shop from another.
const GENERIC_WORDS = [
  'barbearia barbearias barber barbers barbershop barbeiro barbeiros',
  'shop salao studio a o e de da do das dos the',
  // The usual slips in spelling the first.
  'babearia barbaria barbearai barbeiaria barberia barbiaria',
].flatMap((line) => line.split(' '));

const isDistinctive = (word: string): boolean => !GENERIC_WORDS.includes(word);

/** What the search matches against: the whole name, and the words that set it apart. */
export function searchableNames(name: string): {
  foldedName: string;
  searchName: string;
} {
  const foldedName = fold(name);
  const searchName = foldedName.split(' ').filter(isDistinctive).join(' ');
  return { foldedName, searchName: searchName || foldedName };
}

/**
 * The words of a search that set a name apart. Where there is too little to tell
 * a typo in, all that was typed, to be matched letter for letter.
 */
export function readNameQuery(typed: string): {
  text: string;
  distinctive: boolean;
} {
  const folded = fold(typed);
  const words = folded.split(' ');
  // The last word may be a generic one, half typed.
  const last = words.at(-1) ?? '';
  if (GENERIC_WORDS.some((word) => word.startsWith(last))) words.pop();
  const text = words.filter(isDistinctive).join(' ');
  return text.length < 2 || folded.length <= 3
    ? { text: folded, distinctive: false }
    : { text, distinctive: true };
}

export function slugOf(name: string): string {
  return fold(name).slice(0, 40).trim().replaceAll(' ', '-') || 'barbearia';
}
