import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import type { BookingRouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { useDeclarationRecord } from '@/core/declaration';
import { getTripStatus } from '@/domain/booking';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';
import { DeclarationRecordView } from '../components/DeclarationRecordView';
import { exportDeclarationPdf } from '../exportDeclarationPdf';

export function DeclarationRecordScreen({ navigation, route }: BookingRouteProps) {
  const { bookingId } = route.params;
  const now = useNow();
  const { booking, record } = useDeclarationRecord(bookingId);
  const pdfExport = useAction(async () => record.data && exportDeclarationPdf(bookingId, record.data));
  const canUpdate = booking !== undefined && getTripStatus(booking, now) === 'confirmed';
  const openHealthUpdate = (passengerId: string) =>
    navigation.navigate('HealthUpdate', { bookingId, passengerId });

  const footer = record.data && (
    <>
      <ErrorBanner error={pdfExport.error} />
      <Button
        label="Save as PDF"
        icon="file-pdf-box"
        variant="outlined"
        isLoading={pdfExport.isPending}
        onPress={pdfExport.run}
      />
    </>
  );
  return (
    <Screen title="Your declarations" footer={footer}>
      <DataView source={record}>
        {(data) => (
          <DeclarationRecordView record={data} onUpdate={canUpdate ? openHealthUpdate : undefined} />
        )}
      </DataView>
    </Screen>
  );
}
