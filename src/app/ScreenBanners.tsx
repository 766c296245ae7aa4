import { useIsFocused, useRoute } from '@react-navigation/native';
import { AccountBanners, RefusedItemBanner } from '@/features/shell';
import { UnsentSosBanner } from '@/features/sos';

/** What every screen shows above its footer. */
export function ScreenBanners() {
  const { name } = useRoute();
  if (!useIsFocused()) return null;
  return (
    <>
      {name !== 'ActiveTrek' && <UnsentSosBanner />}
      <RefusedItemBanner />
      {name !== 'SignIn' && <AccountBanners />}
    </>
  );
}
