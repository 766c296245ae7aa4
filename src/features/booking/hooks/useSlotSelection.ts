import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useNeedsSignIn } from '@/core/account';
import { holdSlot } from '@/core/booking';
import { useLiveCapacityError } from '@/core/trail';
import { useAction } from '@/lib/hooks/useAction';

/** Holds the tapped slot. For a guest, the request waits until they return from signing in. */
export function useSlotSelection() {
  const navigation = useNavigation();
  const needsSignIn = useNeedsSignIn();
  const [selection, setSelection] = useState<{ slotId: string; count: number }>();
  const deferredHold = useRef<() => void>(null);
  const holding = useAction(holdSlot, () => navigation.navigate('Passengers'));

  useFocusEffect(
    useCallback(() => {
      if (!needsSignIn) deferredHold.current?.();
      deferredHold.current = null;
    }, [needsSignIn]),
  );

  function selectSlot(slotId: string, count: number): void {
    setSelection({ slotId, count });
    if (!needsSignIn) return holding.run(slotId, count);
    deferredHold.current = () => holding.run(slotId, count);
    navigation.navigate('SignIn', { shouldReturn: true });
  }

  return {
    selectSlot,
    loadingSlotId: holding.isPending ? selection?.slotId : undefined,
    error: useLiveCapacityError(holding.error, selection?.slotId, selection?.count ?? 1),
    clearError: holding.reset,
  };
}
