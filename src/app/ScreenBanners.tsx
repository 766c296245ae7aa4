import { useIsFocused, useRoute } from '@react-navigation/native';
import { AccountBanners, RefusedItemBanner } from '@/features/shell';
import { OpenSosBanner } from '@/features/sos';

/** What every screen shows above its footer. */
export function ScreenBanners() {
  const { name } = useRoute();
  if (!useIsFocused()) return null;
  return (
    <>
      {name !== 'ActiveTrek' && <OpenSosBanner />}
      <RefusedItemBanner />
      {name !== 'SignIn' && <AccountBanners />}
    </>
  );
}
