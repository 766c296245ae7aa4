import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { callOperation } from '@/core/server/operations';
import type { OperationInput, OperationName, OperationOutput } from '@/domain/contract/operations';

export interface Action<Parameters extends unknown[], Result = unknown> {
  run: (...parameters: Parameters) => void;
  reset: () => void;
  isPending: boolean;
  isSuccess: boolean;
  result: Result | undefined;
  error: Error | null;
}

/** Tracks an asynchronous user action. `run` is ignored while a run is pending, which absorbs double taps. */
export function useAction<Parameters extends unknown[], Result>(
  perform: (...parameters: Parameters) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): Action<Parameters, Result> {
  const isRunning = useRef(false);
  const { mutate, reset, isPending, isSuccess, data, error } = useMutation({
    mutationFn: (parameters: Parameters) => perform(...parameters),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function run(...parameters: Parameters): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(parameters, { onSuccess: (result) => onSuccess?.(result) });
  }
  return { run, reset, isPending, isSuccess, result: data, error };
}

export function useOperation<Name extends OperationName>(
  name: Name,
  onSuccess?: (output: OperationOutput<Name>) => void,
) {
  return useAction((input: OperationInput<Name>) => callOperation(name, input), onSuccess);
}
