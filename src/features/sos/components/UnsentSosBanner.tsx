import { useNavigation } from '@react-navigation/native';
import { ScreenBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { findUnsentSos, useSosStore } from '@/core/sos';

export function UnsentSosBanner() {
  const navigation = useNavigation();
  const bookingId = useSosStore((state) => findUnsentSos(state)?.request.bookingId);
  if (!bookingId) return null;
  return (
    <ScreenBanner tone="danger" message="Your SOS has not reached the control room.">
      <Button
        label="Open SOS"
        isCompact
        isDestructive
        onPress={() => navigation.navigate('ActiveTrek', { bookingId })}
      />
    </ScreenBanner>
  );
}
