import { ScreenBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { describeOutboxItem } from '@/core/flows';
import { getErrorMessage } from '@/domain/contract';
import { CodedError } from '@/lib/errors';
import { removeItems, setItemRefusal, useOutboxStore } from '@/lib/outbox/outboxStore';

/** Shows the oldest outbox item that the server refused. The other items are sent meanwhile. */
export function RefusedItemBanner() {
  const item = useOutboxStore(({ items }) => items.find(({ refusal }) => refusal));
  if (!item?.refusal) return null;
  const { code, details } = item.refusal;
  return (
    <ScreenBanner
      tone="danger"
      title={`${describeOutboxItem(item)} was not accepted`}
      message={getErrorMessage(new CodedError(code, details))}
    >
      <Button label="Try again" isCompact onPress={() => setItemRefusal(item, null)} />
      <Button label="Discard" variant="outlined" isCompact onPress={() => removeItems([item])} />
    </ScreenBanner>
  );
}
