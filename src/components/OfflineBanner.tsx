import { useIsOffline } from '@/core/hooks/useIsOffline';
import { formatDateTime } from '@/core/models/time';
import { useTrailStore } from '@/core/stores/trailStore';
import { Banner } from './Banner';

/** Appears while offline. Without `message`, it states when the stored data was last updated. */
export function OfflineBanner({ message }: { message?: string }) {
  const isOffline = useIsOffline();
  const updatedAt = useTrailStore((state) => state.updatedAt);
  if (!isOffline) return null;
  const detail = message ?? (updatedAt ? `Last updated ${formatDateTime(updatedAt)}` : '');
  return <Banner tone="neutral" icon="wifi-off" message={`Offline. ${detail}`} />;
}
