import { useNavigation } from '@react-navigation/native';
import { ScreenBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAuthStore, useNeedsSignIn, useSession } from '@/core/account';
import { useIsUpdateRequired } from '@/core/server';
import { useStorageFailures } from '@/lib/storage/persistence';

/** Problems with the account, the app's version or the device's storage. */
export function AccountBanners() {
  const navigation = useNavigation();
  const session = useSession();
  const hasExpired = useNeedsSignIn() && session !== null;
  const hasUnclaimedRole = useAuthStore((state) => state.hasUnclaimedRole);
  const hasStorageFailure = useStorageFailures((state) => state.failedKeys.length > 0);
  const isUpdateRequired = useIsUpdateRequired();
  return (
    <>
      {(hasExpired || hasUnclaimedRole) && (
        <ScreenBanner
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
        </ScreenBanner>
      )}
      {isUpdateRequired && (
        <ScreenBanner
          tone="warning"
          icon="cellphone-arrow-down"
          title="Update Shola Pass"
          message="This version can no longer book. Your saved tickets and SOS still work."
        />
      )}
      {hasStorageFailure && (
        <ScreenBanner
          tone="danger"
          message="This phone could not save the latest changes. Free some storage, and keep the app open until then."
        />
      )}
    </>
  );
}
