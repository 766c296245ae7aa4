import { EmptyState } from '@/components/EmptyState';

export function ConnectToBook() {
  return (
    <EmptyState
      icon="wifi-off"
      tone="neutral"
      title="Connect to book"
      message="Booking and payment need a connection. The tickets you already have work without one."
    />
  );
}
