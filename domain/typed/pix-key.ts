import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import { accepted, refused, type Parsed } from './parsed';
import { parseMobile } from './phone';
import { cleanLine } from './text';

/** A CPF, CNPJ, mobile, e-mail or random key, in the form that banks expect. */
export function parsePixKey(typed: string): Parsed<string> {
  const text = cleanLine(typed);
  const key = getPixKeyInfo(text);
  // A mistyped CPF must not pass for somebody's phone.
  const dialled =
    !/\p{L}|^\d{3}\.\d{3}\.|-\d\d$/u.test(text) && parseMobile(text);
  const mobile = dialled && dialled.ok ? dialled : null;
  if (key?.type === 'cpf' && mobile && /^\d+$/.test(text)) {
    return refused('pix_key_ambiguous');
  }
  if (key && key.type !== 'phone') return accepted(key.value);
  return mobile ?? refused('pix_key_invalid');
}
