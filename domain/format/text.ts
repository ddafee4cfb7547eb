export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function firstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** The first letters of the first and the last word: `Ana de Lima` gives `AL`. */
export function initials(name: string): string {
  const letters = name
    .split(' ')
    .flatMap((word) => /[\p{L}\d]/u.exec(word)?.[0] ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

/** `Corte, Barba e Sobrancelha` */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)]
    .filter(Boolean)
    .join(' e ');
}

/** With its state, since many names repeat: `Manaus – AM`. */
export function formatCity({ name, uf }: { name: string; uf: string }): string {
  return `${name} – ${uf}`;
}

/** The first name, unless another of `names` has it too. */
export function shortName(name: string, names: readonly string[]): string {
  const namesakes = names.filter(
    (other) => firstName(other) === firstName(name),
  );
  return namesakes.length > 1 ? name : firstName(name);
}

interface Address {
  address: string;
  district: string;
  city?: { name: string; uf: string } | null;
}

/** The street on one line; the district and city on the next. */
export function formatAddress({ address, district, city }: Address): string {
  const area = [district, city && formatCity(city)].filter(Boolean);
  return `${address}\n${area.join(', ')}`;
}
