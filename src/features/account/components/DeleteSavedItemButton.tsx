import { useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/Sheet';
import type { Action } from '@/lib/hooks/useAction';

export function DeleteSavedItemButton({ itemName, deletion }: { itemName: string; deletion: Action<[]> }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Remove from profile"
        variant="text"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Remove ${itemName}?`}
          message="Tickets that you already have do not change."
          confirmLabel="Remove"
          cancelLabel="Keep"
          status={deletion}
          onConfirm={deletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
