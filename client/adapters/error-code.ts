/** Native modules tell their failures apart by a `code`. */
export function errorCode(error: unknown): string {
  return error instanceof Object && 'code' in error ? String(error.code) : '';
}
