import { z } from 'zod';
import { accepted, refused, type Parsed } from './parsed';
import { parseMobile } from './phone';
import { cleanLine } from './text';

export const isEmail = (identifier: string): boolean =>
  identifier.includes('@');

/** What signs a person in: a lower-case e-mail or an E.164 mobile. */
export function parseIdentifier(typed: string): Parsed<string> {
  if (!isEmail(typed) && /\d{4}/.test(typed.replace(/[^\p{L}\d]/gu, ''))) {
    return parseMobile(typed);
  }
  const email = z.email().max(254).safeParse(cleanLine(typed).toLowerCase());
  if (email.success) return accepted(email.data);
  return refused(/[@\p{L}]/u.test(typed) ? 'email_invalid' : 'phone_invalid');
}
