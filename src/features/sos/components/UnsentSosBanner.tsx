import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { findUnsentSos, useSosStore } from '@/core/sos/sosStore';

// A component of its own, so that a screen follows its focus only while an SOS is unsent.
function FocusedBanner({ bookingId }: { bookingId: string }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  if (!isFocused || route.name === 'ActiveTrek') return null;
  return (
    <View style={styles.container}>
      <Banner tone="danger" message="Your SOS has not reached the control room.">
        <Button
          label="Open SOS"
          isCompact
          isDestructive
          onPress={() => navigation.navigate('ActiveTrek', { bookingId })}
        />
      </Banner>
    </View>
  );
}

export function UnsentSosBanner() {
  const bookingId = useSosStore((state) => findUnsentSos(state)?.request.bookingId);
  return bookingId ? <FocusedBanner bookingId={bookingId} /> : null;
}

const styles = StyleSheet.create({ container: { ...CONTENT_COLUMN, padding: SPACING.sm } });
