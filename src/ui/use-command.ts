import { useMutation } from '@tanstack/react-query';
import { describeError, isRequestError } from '@/api/errors';
import { invalidateServerData } from '@/api/query-client';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/device-services';

export interface Command<Input = void> {
  run: (input: Input) => void;
  isRunning: boolean;
}

/** Runs a button's action: a failure becomes a toast, and the data on screen is refetched afterwards. */
export function useCommand<Input = void>(action: (input: Input) => Promise<unknown>): Command<Input> {
  const { crashReporter } = useServices();
  const mutation = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: (error) => {
      if (!isRequestError(error)) crashReporter.recordError(error);
      showToast('error', describeError(error));
    },
    onSettled: () => void invalidateServerData(),
  });
  return { run: (input) => mutation.mutate(input), isRunning: mutation.isPending };
}
