import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import { fold } from '../typed/text';

export { getPixKeyInfo as describePixKey } from '@brazilian-utils/brazilian-utils/get-pix-key-info';

interface Payee {
  key: string;
  name: string;
  city?: string;
}

/** A "Pix copia e cola" code for an exact amount. Zero has none. */
export function pixCodeFor(
  { key, name, city = 'Brasil' }: Payee,
  cents: number,
): string | null {
  return generatePixPayload({
    key,
    // The code must hold a name in ASCII, though banks show the key's holder.
    merchantName: fold(name) ? name : 'Barbeiro',
    merchantCity: city,
    amount: cents / 100,
  });
}
