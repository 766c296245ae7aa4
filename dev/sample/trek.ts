import type { SlotTemplate } from '@/domain/trail/slotSchemas';
import type { Trek } from '@/domain/trail/trekSchema';

// The geography is from public sources. Fares, quotas, slot times and the operator are samples.
export const SAMPLE_TREK: Trek = {
  name: 'Meesapulimala',
  summary:
    'A guided day trek from base camp, 24 km from Munnar, through shola forest and rhododendron slopes to an open grassland ridge. Expect little or no phone signal.',
  difficulty: 'hard',
  altitudeM: 2640,
  distanceKm: 16,
  durationH: 7,
  lat: 10.08756,
  lon: 77.20443,
  // Rhodo Valley to the summit. © OpenStreetMap contributors, ODbL.
  routePolyline:
    '_ms|@{|bvMX]Hk@^e@t@K`@QvAALk@QYP[J[KM[GESc@MYk@GmBVeCD}@P_@n@i@v@eAjAs@Pa@RITe@Xe@Ha@Xa@b@GnDqEV]`As@`@u@r@HbAUDElByA^M`AwAdAClAcA`AsAF{@~@uBGe@J[E[t@uCKw@IUUg@YO`@oA~CcCxAcEvA{@^[Nk@|Aq@X@|@w@fAu@|@Qh@m@v@Y',
  elevationsM: [],
  routeCredit: '© OpenStreetMap contributors',
  landmarks: [
    { name: 'Rhodo Valley', lat: 10.0986, lon: 77.1882 },
    { name: 'Summit', lat: 10.08756, lon: 77.20443 },
  ],
  farePerAdult: 100_000,
  farePerChild: 50_000,
  childMaxAge: 14,
  meetingPoint: 'Base camp ticket counter',
  directions: 'From Munnar, take the Mattupetty road and turn off for Silent Valley. Allow 90 minutes.',
  reportMinutes: 30,
  packingList:
    'The ID on your ticket\nTwo litres of water\nA rain jacket and a warm layer\nShoes with a good grip',
  fareIncludes: 'The forest entry fee and a guide',
  helpPhone: '+919000000002',
  operatorName: 'Sample Trail Office',
  privacyContact: 'privacy@example.com',
};

export const SAMPLE_PATTERN: SlotTemplate[] = [
  { startTime: '06:00', quota: 50 },
  { startTime: '08:30', quota: 50 },
];
