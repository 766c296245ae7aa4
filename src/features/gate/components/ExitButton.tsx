import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { queueMark } from '@/core/gate';
import { type CheckedTicket, countPassengersOnTrail } from '@/domain/gate';
import { useAction } from '@/lib/hooks/useAction';

interface ExitButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  ticket: CheckedTicket;
  onMarked?: () => void;
}

export function ExitButton({ ticket, onMarked, ...buttonProps }: ExitButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const marking = useAction(() => queueMark('exit', ticket), onMarked);
  const count = countPassengersOnTrail(ticket.entry);
  return (
    <>
      <Button {...buttonProps} label="Mark exit" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Sheet title="Is everyone back?" onClose={() => setIsConfirming(false)}>
          <AppText>Count the group. If anyone is missing, they stay on the On trail list.</AppText>
          <Button
            label={count === 1 ? 'The trekker is back' : `All ${count} are back`}
            isLoading={marking.isPending}
            onPress={marking.run}
          />
          <Button label="Not yet" variant="outlined" onPress={() => setIsConfirming(false)} />
        </Sheet>
      )}
    </>
  );
}
