import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import type { PixKey } from '../api/commissions';
import { formatPhone } from './phone';

export function formatPixKey({ type, value }: PixKey): string {
  if (type === 'cpf') return formatCpf(value);
  if (type === 'cnpj') return formatCnpj(value, { version: 2 });
  return type === 'phone' ? formatPhone(value) : value;
}
