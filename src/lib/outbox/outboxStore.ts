import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CodedError } from '../errors';
import { createParser } from '../parser';
import {
  discardEntry,
  getStorageAccountId,
  persistEntry,
  registerStore,
  type StorageOwner,
} from '../storage/persistence';
import { readEntries } from '../storage/storage';

const KEY_PREFIX = 'outbox/';

/** A command that waits on the device until the server has it. */
export interface OutboxItem<Payload = unknown> {
  id: string;
  kind: string;
  /** Null for an item that belongs to the device. */
  accountId: string | null;
  payload: Payload;
  createdAt: number;
  /** Set if the server refused the item. It is then shown to the user, and not retried. */
  refusal: Pick<CodedError, 'code' | 'details'> | null;
}

export interface OutboxKind<Payload> {
  name: string;
  owner: StorageOwner;
  /** An urgent item is sent at once, and the others wait for that attempt. */
  isUrgent?: boolean;
  maxBackoffMs: number;
  maxBatchSize?: number;
  /** Must be idempotent. */
  send(payloads: [Payload, ...Payload[]]): Promise<unknown>;
  /** Names a refused item for the user. Without it, a refused item is discarded. */
  describe?(payload: Payload): string;
}

/** The items of the device and of the current account, oldest first. */
export const useOutboxStore = create<{ items: OutboxItem[] }>(() => ({ items: [] }));

const parseItem = createParser<OutboxItem>({
  id: 'string',
  kind: 'string',
  accountId: 'nullable',
  payload: 'object',
  createdAt: 'number',
  refusal: 'nullable',
});

registerStore('account', () => {
  const items = readEntries(KEY_PREFIX, parseItem)
    .filter(({ accountId }) => accountId === null || accountId === getStorageAccountId())
    .sort((first, second) => first.createdAt - second.createdAt);
  useOutboxStore.setState({ items });
});

/** Returns the storage entry of a new item. Each item has its own, so damage to one affects no other. */
export function createOutboxEntry<Payload>(
  kind: OutboxKind<Payload>,
  key: string,
  payload: Payload,
  userId: string | null,
): [string, OutboxItem] {
  const accountId = kind.owner === 'account' ? userId : null;
  const id = [kind.name, accountId, key].filter(Boolean).join('/');
  return [KEY_PREFIX + id, { id, kind: kind.name, accountId, payload, createdAt: Date.now(), refusal: null }];
}

function saveItem(item: OutboxItem): Promise<boolean> {
  const saving = persistEntry(KEY_PREFIX + item.id, item);
  useOutboxStore.setState(({ items }) => ({ items: [...items.filter(({ id }) => id !== item.id), item] }));
  return saving;
}

/** Queues `payload`, replacing any item of `kind` with the same `key`. Resolves with whether it was saved. */
export function enqueueItem<Payload>(
  kind: OutboxKind<Payload>,
  key: string,
  payload: Payload,
): Promise<boolean> {
  const [, item] = createOutboxEntry(kind, key, payload, getStorageAccountId());
  return saveItem(item);
}

/** False once `item` has been removed, replaced, or hidden by a change of account. */
function isCurrent(item: OutboxItem): boolean {
  return useOutboxStore.getState().items.includes(item);
}

export function removeItems(removedItems: readonly OutboxItem[]): void {
  for (const item of removedItems.filter(isCurrent)) void discardEntry(KEY_PREFIX + item.id);
  useOutboxStore.setState(({ items }) => ({ items: items.filter((item) => !removedItems.includes(item)) }));
}

/** A null `refusal` queues a refused item again. */
export function setItemRefusal(item: OutboxItem, refusal: OutboxItem['refusal']): void {
  if (isCurrent(item)) void saveItem({ ...item, refusal });
}

/** Includes the refused items. */
export function listItems<Payload>(
  kind: OutboxKind<Payload>,
  { items } = useOutboxStore.getState(),
): OutboxItem<Payload>[] {
  return items.filter((item) => item.kind === kind.name) as OutboxItem<Payload>[];
}

export function listPendingPayloads<Payload>(
  kind: OutboxKind<Payload>,
  state = useOutboxStore.getState(),
): Payload[] {
  return listItems(kind, state)
    .filter((item) => !item.refusal)
    .map((item) => item.payload);
}

export function usePendingPayloads<Payload>(kind: OutboxKind<Payload>): Payload[] {
  return useOutboxStore(useShallow((state) => listPendingPayloads(kind, state)));
}
