import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { call, download, type CallOptions } from '../../interfaces/api/client';
import type { Endpoint, InputOf, ReplyOf, Topic } from '../../interfaces/contract/endpoint';
import { device } from '../../interfaces/device/device';
import type { AppError } from '../../models/common/errors';
import { invalidate } from './queryClient';
import { toastError } from './toast';

type MutationInput<E extends Endpoint> = InputOf<E> & Pick<CallOptions, 'file'>;

export type ApiMutation<E extends Endpoint> = UseMutationResult<ReplyOf<E>, AppError, MutationInput<E>>;

interface ApiMutationOptions extends Pick<CallOptions, 'timeoutMs'> {
  /** Topics that the change also touches, besides the endpoint's own. */
  invalidates?: Topic[];
}

/**
 * Changes something on the server, then refreshes its topics. `mutate` shows a failure as a toast unless it
 * is given `onError`; `mutateAsync` throws it, for a form to show.
 */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], timeoutMs }: ApiMutationOptions = {},
): ApiMutation<E> {
  const mutation = useMutation({
    mutationFn: (input: MutationInput<E>) => call<E>(endpoint, input, { file: input.file, timeoutMs }),
    onSettled: (_reply, error) => {
      // A conflict means that the screen was out of date.
      if (!error || error.status === 409) void invalidate(endpoint.topic, ...invalidates);
    },
  });
  return {
    ...mutation,
    mutate: (...given) =>
      void mutation.mutateAsync(...given).catch((error: unknown) => {
        if (!given[1]?.onError) toastError(error);
      }),
  };
}

/** Fetches a file and saves it: a download in a browser, the share sheet on a phone. */
export function useDownload<E extends Endpoint>(endpoint: E): UseMutationResult<void, AppError, InputOf<E>> {
  return useMutation({
    mutationFn: async (input: InputOf<E>) => {
      const file = await download<E>(endpoint, input);
      await device.files.save(file.name, file);
    },
    onError: (error) => toastError(error),
  });
}
