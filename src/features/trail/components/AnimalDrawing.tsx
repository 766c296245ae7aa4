import Svg, { Path } from 'react-native-svg';
import { PALETTE } from '@/constants/palette';
import type { GuideTopic } from '@/domain/trail';

/** A filled shape, or a line if it has a `strokeWidth`. */
type Shape = [color: string, path: string, strokeWidth?: number];

const DARK = '#1E1A17';
const PALE = '#F3ECDC';

// Side views facing right, in a 120 × 80 box, back to front.
const DRAWINGS: Partial<Record<GuideTopic, Shape[]>> = {
  elephant: [
    ['#5E6266', 'M35 50h11v25H35zM60 50h11v25H60z'],
    ['#5E6266', 'M19 30q-7 10-6 26', 2],
    [
      '#787D82',
      'M18 38C17 18 34 9 52 10c10 0 18 3 24 7C78 8 87 6 91 10c7-2 12 6 12 16c0 10 3 18 3 30c0 6 1 10 5 10v5c-9 1-12-6-12-14c0-6-2-10-6-12c-4 3-8 3-11 3v27H70l-1-18c-10 4-24 4-34 0l-2 18H21z',
    ],
    ['#62676B', 'M83 17c-9-3-16 1-15 9c1 8 6 14 11 16c4-6 7-16 4-25z'],
    [PALE, 'M95 41q7 9 17 6', 3],
    [DARK, 'M94 25h.1', 2.6],
  ],
  gaur: [
    ['#E3D7BC', 'M36 58l1 16M68 58v16', 5],
    [PALE, 'M24 58l-1 16M79 58v16', 5.5],
    [DARK, 'M19 29q-6 10-5 27', 2],
    [
      '#33251E',
      'M17 34c0-8 8-10 26-10c2-7 10-12 24-12c10 0 16 6 22 12c6-3 12 0 14 6l7 14c1 4-4 7-8 5l-10-4c-2 7-5 11-9 12l-1 3H65l-1-5c-8 2-16 2-24-1l-1 6H21c-3-8-4-18-4-26z',
    ],
    ['#D9C99E', 'M92 24c-8-2-9-10-4-14M99 23c8-1 10-9 5-13', 3],
    ['#B7AA92', 'M92 24q4-4 8 0', 4],
    [PALE, 'M107 46h.1', 5],
    [PALE, 'M99 33h.1', 2],
  ],
  slothBear: [
    ['#38322E', 'M36 54h12l1 21H37zM62 54h11l2 21H63z'],
    [
      DARK,
      'M18 44l-3-5 5-1-1-7 6 0 1-7 6 2 4-6 5 3 6-4 5 3 7-4 4 3 7-4 3 4 7-2 2 5 6 0 4 4c7 2 11 7 12 13l-2 12c-4 3-9 3-13 2l-2 6-3-2 2 16 5 3H77l-4-15-5 3-4-4-6 4-4-4-6 3-4-4-7 2-3 12 4 3H21l-1-18-5-3z',
    ],
    [DARK, 'M91 23h.1', 10],
    ['#D8C9AE', 'M99 35l14 8c1 4-2 7-6 7l-10-3z'],
    [PALE, 'M80 44l5 9 5-6M91 74h5M38 74h5', 2.2],
    [DARK, 'M112 44h.1', 4],
    [PALE, 'M96 34h.1', 2],
  ],
  wildDog: [
    ['#9A4A1E', 'M43 48l-4 13 3 13M74 48l-2 26', 4],
    [DARK, 'M30 33C16 34 8 46 8 60c10-2 18-12 23-21z'],
    [
      '#C0612B',
      'M27 37c2-8 12-8 26-7c12 1 22 0 29-7c4-4 10-5 15-1l14 8c0 3-3 5-7 5l-10 1c-3 8-7 13-11 15l1 21 3 3h-8l-3-23c-10 1-22-1-32-5c-2 6-7 10-12 14l1 11 3 3h-8l-2-15 3-8z',
    ],
    ['#9A4A1E', 'M84 22c-3-7-1-11 2-11s6 5 6 9z'],
    [PALE, 'M104 35l-10 1c-3 8-7 13-11 15c0-8 3-15 10-18z'],
    [DARK, 'M110 30h.1', 3.5],
    [DARK, 'M97 25h.1', 2],
  ],
  leopard: [
    ['#B98A36', 'M42 50l6 12-2 11M76 50l-3 23', 6],
    ['#D9A845', 'M29 37C16 42 21 62 11 62c-5 0-6-5-4-9', 4],
    [
      '#D9A845',
      'M26 40c1-9 12-10 26-8c12 1 22-4 32-2l9-1 1-6 5 4c6 0 10 4 13 10c0 5-5 8-11 7l-7 2c-2 4-4 6-6 8l4 17 5 4H86l-8-20c-12 2-24 0-35-3l-10 9v10l5 4H27l-2-16 3-7z',
    ],
    [
      DARK,
      'M33 38h.1M41 36h.1M49 38h.1M57 37h.1M65 36h.1M73 35h.1M81 35h.1M89 35h.1M32 47h.1M38 44h.1M46 46h.1M54 45h.1M62 44h.1M70 43h.1M78 43h.1M86 43h.1M35 53h.1M58 51h.1M68 51h.1M82 52h.1M86 62h.1M29 62h.1M21 46h.1M18 56h.1M10 62h.1',
      3.2,
    ],
    [DARK, 'M104 33h.1M111 37h.1', 2.2],
  ],
  tahr: [
    ['#3E342B', 'M41 52l-2 22M70 52v22', 4.5],
    [
      '#5C4D3F',
      'M24 31l6 1c8-4 22-2 34-3c8-1 14-5 20-10c5-3 10-1 13 3l8 10c0 4-4 5-8 4l-6-2c-2 8-5 15-10 20l-1 21h-5l-2-20c-10 2-22 2-33-2l-6 9v13h-5l-1-15c-2-8-2-16-1-23z',
    ],
    ['#C9C2B4', 'M38 30c8-1 18 0 25-1c0 9-6 13-13 13s-12-5-12-12z'],
    [DARK, 'M91 18C89 7 79 5 73 12', 4],
    ['#3E342B', 'M85 21l-8-2', 3],
    [PALE, 'M77.500 63h.1M94 24h.1', 2.4],
  ],
  sambar: [
    ['#54402D', 'M40 54l-2 21M70 54v21', 3],
    [
      '#725539',
      'M24 42c0-8 10-9 22-8c10 1 20 0 27-2l9-10c4-3 9-2 12 1l11 6c0 4-4 5-8 4l-6-1 1 6-4 1 0 6-4 1-1 6-4 3-1 21h-4l-2-20c-10 2-22 1-32-2l-9 9v13h-4l-1-15 2-6z',
    ],
    [DARK, 'M25 38q-5 4-4 12', 4],
    ['#54402D', 'M83 23c-7 1-11-2-11-5c5-2 10 0 13 3z'],
    ['#A8936F', 'M87 20C83 14 78 11 76 3M80 10l5-7M87 19l7-7M91 20c4-5 8-9 9-17M98 11l7-4', 2],
    [DARK, 'M93 26h.1M104 30h.1', 2.2],
  ],
  other: [
    ['#6B5B4A', 'M60 40c10 0 20 14 18 22c-2 7-11 3-18 3s-16 4-18-3c-2-8 8-22 18-22z'],
    ['#6B5B4A', 'M36 36l2 5M51 21l1 7M69 21l-1 7M84 36l-2 5', 11],
  ],
  leeches: [
    [PALETTE.green400, 'M6 66C30 52 84 52 114 62C88 78 34 80 6 66z'],
    ['#4A3522', 'M34 64C26 40 38 20 56 21c16 1 26 18 30 40l-4 1C76 44 68 33 56 33S42 46 46 64z'],
    ['#C79A4A', 'M39 58C35 40 42 26 56 27c12 1 20 12 26 28', 1.5],
  ],
};

export function hasDrawing(topic: GuideTopic): boolean {
  return topic in DRAWINGS;
}

export function AnimalDrawing({ topic, width }: { topic: GuideTopic; width: number }) {
  return (
    <Svg aria-hidden width={width} height={(width * 2) / 3} viewBox="0 0 120 80">
      {DRAWINGS[topic]?.map(([color, path, strokeWidth], index) =>
        strokeWidth ? (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : (
          <Path key={index} d={path} fill={color} />
        ),
      )}
    </Svg>
  );
}
