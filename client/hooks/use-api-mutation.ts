import type { Reply } from '@aprumo/domain/api/types';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { wordError } from '../locales/wording';
import { ApiError } from '../services/api/api-error';
import type {
  CallInput,
  ReadName,
  WriteName,
} from '../services/api/call-input';
import { useApi } from './use-api';
import type { ErrorOf } from './use-problems';

export interface WriteOptions<Result, Input> {
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: (error: ApiError, input: Input) => unknown;
  /** The reads to refresh afterwards. By default, all of them. */
  refresh?: ReadName[];
}

export type Write<Result, Input> = UseMutationResult<
  Result,
  ApiError,
  Input
> & {
  /** Why the write failed, in the user's words. */
  errorText: string | undefined;
  /** Why a field was refused, by its dotted path such as `hours.1.closes`. */
  fieldError: ErrorOf;
};

export type ApiMutation<Name extends WriteName> = Write<
  Reply<Name>,
  CallInput<Name>
>;

/** A save made of several steps. For one call, use `useApiMutation`. */
export function useWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  { onSuccess, onError, refresh }: WriteOptions<Result, Input> = {},
): Write<Result, Input> {
  const queries = useQueryClient();

  function refreshReads(): void {
    void queries.invalidateQueries({
      predicate: ({ queryKey: [read] }) =>
        refresh?.some((name) => name === read) ?? true,
    });
  }

  const mutation = useMutation({
    mutationFn: (input: Input) => write(input),
    onSuccess(result, input) {
      refreshReads();
      return onSuccess?.(result, input);
    },
    onError(error, input) {
      // Both mean that the screen was out of date.
      if (error.status === 404 || error.status === 409) refreshReads();
      return onError?.(error, input);
    },
  });

  const { error } = mutation;
  return {
    ...mutation,
    errorText: error ? wordError(error) : undefined,
    fieldError: (path) =>
      error instanceof ApiError ? error.details.fields?.[path] : undefined,
  };
}

export function useApiMutation<Name extends WriteName>(
  name: Name,
  options?: WriteOptions<Reply<Name>, CallInput<Name>>,
): ApiMutation<Name> {
  const api = useApi();
  return useWrite((input: CallInput<Name>) => api.call(name, input), options);
}
