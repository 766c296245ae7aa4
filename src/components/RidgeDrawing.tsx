import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '@/constants/palette';

const TREE_CROWNS = [
  [128, 131, 9],
  [141, 126, 12],
  [156, 129, 11],
  [169, 134, 9],
  [147, 139, 12],
  [318, 127, 8],
  [330, 122, 11],
  [344, 126, 9],
] as const;

/** A grassland ridge at dawn, with shola forest in its valleys. */
export function RidgeDrawing() {
  return (
    <View aria-hidden style={{ aspectRatio: 390 / 160 }}>
      <Svg width="100%" height="100%" viewBox="0 10 390 160" preserveAspectRatio="xMidYMid slice">
        <Rect width={390} height={170} fill={PALETTE.amber50} />
        <Circle cx={306} cy={56} r={40} fill={PALETTE.amber300} opacity={0.3} />
        <Circle cx={306} cy={56} r={22} fill={PALETTE.amber300} />
        <Path
          d="M0 84C24 70 42 56 62 58S98 82 122 76 170 60 210 74 290 84 330 70 372 62 390 68V170H0Z"
          fill={PALETTE.green200}
        />
        <Path
          d="M0 112C40 104 66 86 92 88S128 92 152 72 186 62 202 50 226 30 240 34 268 68 292 80 352 94 390 100V170H0Z"
          fill={PALETTE.green400}
        />
        <Path
          d="M240 34C254 38 268 68 292 80S352 94 390 100V170H262C276 128 236 106 246 76 250 62 240 50 240 34Z"
          fill={PALETTE.green500}
        />
        <Path
          d="M96 112C130 108 140 90 164 82S206 66 232 42"
          fill="none"
          stroke={PALETTE.white}
          strokeWidth={2}
          strokeDasharray="1 6"
          strokeLinecap="round"
        />
        <Path
          d="M18 100H84M40 109H74M286 104H362"
          stroke={PALETTE.white}
          strokeWidth={5}
          strokeLinecap="round"
          opacity={0.7}
        />
        <Path
          d="M0 128C36 114 78 116 116 130S190 142 232 128 300 132 336 128 372 116 390 118V170H0Z"
          fill={PALETTE.green700}
        />
        {TREE_CROWNS.map(([cx, cy, r]) => (
          <Circle key={cx} cx={cx} cy={cy} r={r} fill={PALETTE.green900} />
        ))}
        <Path d="M0 152C60 138 120 144 180 148S300 140 390 146V170H0Z" fill={PALETTE.green800} />
      </Svg>
    </View>
  );
}
