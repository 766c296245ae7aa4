import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { fetchDocuments } from '@/core/server';
import { FILE_RETENTION_DAYS, getFileExpiry } from '@/domain/common/retention';
import { toEpochMs } from '@/domain/common/time';
import { selectRosterForDates } from '@/domain/gate';
import { createManifestCsv, createManifestHtml } from '@/domain/office';
import { getNow } from '@/lib/device/clockStore';
import { deviceFiles } from '@/lib/device/files';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';

async function exportManifest(date: string, format: 'PDF' | 'CSV'): Promise<void> {
  const entries = await fetchDocuments(selectRosterForDates([date]));
  if (format === 'PDF')
    await deviceFiles.exportPdf(`Manifest ${date}`, createManifestHtml(entries, date, getNow()));
  else await deviceFiles.exportCsv(`Manifest ${date}`, createManifestCsv(entries, date));
}

export function ManifestButtons({ date }: { date: string }) {
  const exporting = useAction(exportManifest);
  if (useNow() >= getFileExpiry(toEpochMs(date)))
    return <AppText variant="caption">A manifest is kept for {FILE_RETENTION_DAYS} days.</AppText>;
  return (
    <>
      <Row canWrap>
        {(['PDF', 'CSV'] as const).map((format) => (
          <Button
            key={format}
            label={`Manifest ${format}`}
            icon="tray-arrow-down"
            variant="outlined"
            isCompact
            isDisabled={exporting.isPending}
            onPress={() => exporting.run(date, format)}
          />
        ))}
      </Row>
      <ErrorBanner error={exporting.error} />
    </>
  );
}
