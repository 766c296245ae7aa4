import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useNeedsSignIn } from '@/core/account';
import { holdSlot } from '@/core/booking';
import { useAction } from '@/lib/hooks/useAction';

/** Holds the tapped slot. For a guest, the request waits until they return from signing in. */
export function useSlotSelection() {
  const navigation = useNavigation();
  const needsSignIn = useNeedsSignIn();
  const [selectedSlotId, setSelectedSlotId] = useState<string>();
  const deferredHold = useRef<() => void>(null);
  const holding = useAction(holdSlot, () => navigation.navigate('Passengers'));

  useFocusEffect(
    useCallback(() => {
      if (!needsSignIn) deferredHold.current?.();
      deferredHold.current = null;
    }, [needsSignIn]),
  );

  function selectSlot(slotId: string, count: number): void {
    setSelectedSlotId(slotId);
    if (!needsSignIn) return holding.run(slotId, count);
    deferredHold.current = () => holding.run(slotId, count);
    navigation.navigate('SignIn', { shouldReturn: true });
  }

  return {
    selectSlot,
    loadingSlotId: holding.isPending ? selectedSlotId : undefined,
    error: holding.error,
    clearError: holding.reset,
  };
}
