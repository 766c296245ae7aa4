import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useAuthStore } from '@/core/account/sessionStore';
import { useNeedsSignIn, useSession } from '@/core/account/useSession';
import { useStorageFailures } from '@/lib/storage/persistence';

/** Problems with the account or the device's storage, shown on every screen. */
export function AccountBanners() {
  const navigation = useNavigation();
  const session = useSession();
  const hasExpired = useNeedsSignIn() && session !== null;
  const hasUnclaimedRole = useAuthStore((state) => state.hasUnclaimedRole);
  const hasStorageFailure = useStorageFailures((state) => state.failedKeys.length > 0);
  if (!hasExpired && !hasUnclaimedRole && !hasStorageFailure) return null;

  return (
    <Column gap="sm" style={styles.container}>
      {(hasExpired || hasUnclaimedRole) && (
        <Banner
          tone="info"
          message={
            hasExpired
              ? 'Your sign-in has ended. What is saved on this phone still works.'
              : 'You have been given a new staff role.'
          }
        >
          <Button
            label="Sign in again"
            isCompact
            onPress={() => navigation.navigate('SignIn', { shouldReturn: hasExpired })}
          />
        </Banner>
      )}
      {hasStorageFailure && (
        <Banner
          tone="danger"
          message="This phone could not save the latest changes. Free some storage, and keep the app open until then."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { ...CONTENT_COLUMN, padding: SPACING.sm } });
