/** A Brazilian E.164 number as `(11) 98765-4321`. Other text stays as it is. */
export function formatPhone(e164: string): string {
  return e164.replace(/^\+55(\d{2})(\d{4,5})(\d{4})$/, '($1) $2-$3');
}
