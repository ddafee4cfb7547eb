// Control characters, lone surrogates and the direction marks that ride along
// with text pasted from WhatsApp. The joiner stays, since emoji are built on it.
const INVISIBLE = /(?![\n\t\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu;

/** Free text as it should be stored; line breaks stay. */
export function cleanText(typed: string): string {
  return typed.replace(INVISIBLE, '').normalize('NFC').trim();
}

/** A name or other one-line text. */
export function cleanLine(typed: string): string {
  return cleanText(typed).replace(/\s+/g, ' ');
}

/** Text for comparing: lower case, with no accents or punctuation. */
export function fold(text: string): string {
  return text
    .replace(/['’`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
