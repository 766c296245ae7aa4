import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/Sheet';
import type { Closure } from '@/domain/trail';
import type { Action } from '@/lib/hooks/useAction';

export function ClosureBanner({
  noun,
  closure,
  reopening,
}: {
  noun: 'date' | 'slot';
  closure: Closure;
  reopening: Action<[]>;
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Banner
      tone="warning"
      icon="boom-gate-outline"
      title={closure.isProcessed ? `This ${noun} is closed` : 'Closed. Refunds are being started.'}
      message={closure.reason}
    >
      <Button
        label={`Reopen this ${noun}`}
        variant="outlined"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Reopen this ${noun}?`}
          message="Sales start again. Bookings that the closure cancelled stay cancelled."
          confirmLabel="Reopen"
          cancelLabel="Keep it closed"
          status={reopening}
          onConfirm={reopening.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Banner>
  );
}
