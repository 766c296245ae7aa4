import type { OperationInput, OperationName, OperationOutput } from '@/domain/contract';
import { useAction } from '@/lib/hooks/useAction';
import { callOperation } from './operations';

export function useOperation<Name extends OperationName>(
  name: Name,
  onSuccess?: (output: OperationOutput<Name>) => void,
) {
  return useAction((input: OperationInput<Name>) => callOperation(name, input), onSuccess);
}
