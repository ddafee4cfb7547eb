import { accepted, refused, type Parsed } from './parsed';
import { cleanLine } from './text';

/** Without 0, O, 1, I and L, which are mistaken for one another. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LENGTH = 8;

const CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_LENGTH}}$`);

/** A code as typed (`abcd-2345`), or inside a pasted link or message. */
export function parseInviteCode(typed: string): Parsed<string> {
  const text = cleanLine(typed);
  if (text === '') return refused('required');
  const code = (/convite\/([a-z\d-]+)/i.exec(text)?.[1] ?? text)
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
  return CODE.test(code) ? accepted(code) : refused('invite_code_invalid');
}

/** In two halves, to read aloud. */
export const formatInviteCode = (code: string): string =>
  `${code.slice(0, 4)}-${code.slice(4)}`;
