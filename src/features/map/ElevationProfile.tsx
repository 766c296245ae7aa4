import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { TONES } from '@/constants/colors';
import { PALETTE } from '@/constants/palette';
import { formatNumber } from '@/domain/common/text';

const HEIGHT = 64;

/** `progress` is the walker's fraction of the route, if that is known. */
export function ElevationProfile({
  elevationsM,
  progress,
}: {
  elevationsM: readonly number[];
  progress?: number;
}) {
  const lowestM = Math.min(...elevationsM);
  const highestM = Math.max(...elevationsM);
  const lastIndex = elevationsM.length - 1;
  const outline = elevationsM
    .map(
      (elevationM, index) =>
        `L${index} ${((highestM - elevationM) / Math.max(1, highestM - lowestM)) * (HEIGHT - 8)}`,
    )
    .join('');
  return (
    <Column gap="xs">
      <Svg
        aria-hidden
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${lastIndex} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={`M0 ${HEIGHT}${outline}V${HEIGHT}z`} fill={PALETTE.green400} />
        {progress !== undefined && (
          <Path d={`M${progress * lastIndex} 0V${HEIGHT}`} stroke={TONES.info.text} strokeWidth={0.5} />
        )}
      </Svg>
      <AppText variant="caption">
        Height along the route: {formatNumber(lowestM)} m to {formatNumber(highestM)} m
      </AppText>
    </Column>
  );
}
