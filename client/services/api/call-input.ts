import type { ParamName } from '@aprumo/domain/api/call';
import type { Api, CallName, Params, Sent } from '@aprumo/domain/api/types';
import type { Bytes } from './transport';

export type ReadName = Extract<CallName, `GET ${string}`>;
export type WriteName = Exclude<CallName, ReadName>;

/** Absent if the call has no such part; optional if all its fields are. */
type Part<Key extends string, Value> = [Value] extends [undefined]
  ? { [K in Key]?: undefined }
  : object extends Value
    ? { [K in Key]?: Value }
    : { [K in Key]: Value };

interface Upload {
  bytes: Bytes;
  onProgress?: (sent: number) => void;
}

/** What one call takes, as its declaration says. */
export type CallInput<Name extends CallName> = Part<
  'params',
  [ParamName<Name>] extends [never] ? undefined : Params<Name>
> &
  Part<'query', Sent<Name, 'query'>> &
  Part<'body', Sent<Name, 'body'>> &
  (Api[Name] extends { upload: true } ? Upload : unknown);

/** What all calls' inputs have in common. */
export interface AnyInput extends Partial<Upload> {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Fills a path such as `/shops/:shopId` and adds its query. */
export function fillPath(path: string, input: AnyInput): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(input.params?.[name] ?? ''),
  );
  const pairs = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}
