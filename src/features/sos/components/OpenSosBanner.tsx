import { useNavigation } from '@react-navigation/native';
import { ScreenBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { findCallForHelp, useSosStore } from '@/core/sos';

export function OpenSosBanner() {
  const navigation = useNavigation();
  const sos = useSosStore(findCallForHelp);
  if (!sos) return null;
  return (
    <ScreenBanner
      tone="danger"
      message={
        sos.status === null
          ? 'Your SOS has not reached the control room.'
          : 'Your SOS is open. If you are safe, tell the control room.'
      }
    >
      <Button
        label="Open SOS"
        isCompact
        isDestructive
        onPress={() => navigation.navigate('ActiveTrek', { bookingId: sos.request.bookingId })}
      />
    </ScreenBanner>
  );
}
