import { Banner } from '@/components/Banner';
import { useTrailStore } from '@/core/trail';
import { formatDateTime } from '@/domain/common/time';
import { useIsOffline } from '@/lib/hooks/useIsOffline';

/** Appears while offline. Without `message`, it states when the stored data was last updated. */
export function OfflineBanner({ message }: { message?: string }) {
  const isOffline = useIsOffline();
  const updatedAt = useTrailStore((state) => state.updatedAt);
  if (!isOffline) return null;
  const detail = message ?? (updatedAt ? `Last updated ${formatDateTime(updatedAt)}` : '');
  return <Banner tone="neutral" icon="wifi-off" message={`Offline. ${detail}`} />;
}
