import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import { fold } from '../typed/text';

export { getPixKeyInfo as describePixKey } from '@brazilian-utils/brazilian-utils/get-pix-key-info';

interface Payee {
  key: string;
  name: string;
  city?: string;
}

const removeSymbols = (name: string): string =>
  name.replace(/[^\p{L}\d]+/gu, ' ').trim();

/** A static BR Code ("Pix copia e cola") for `cents`, or null when `cents` is 0. */
export function buildPixCode(
  { key, name, city = 'Brasil' }: Payee,
  cents: number,
): string | null {
  return generatePixPayload({
    key,
    // The field is required, though banks display the key's holder instead.
    merchantName: fold(name) ? removeSymbols(name) : 'Barbeiro',
    merchantCity: city,
    amount: cents / 100,
  });
}
