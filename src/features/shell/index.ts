export { AccountBanners } from './AccountBanners';
export { OfflineBanner } from './OfflineBanner';
export { RefusedItemBanner } from './RefusedItemBanner';
export { StaffTabScreen } from './StaffTabScreen';
