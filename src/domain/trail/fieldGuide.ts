export const SPECIES = [
  'elephant',
  'gaur',
  'slothBear',
  'wildDog',
  'leopard',
  'tahr',
  'sambar',
  'other',
] as const;
export type Species = (typeof SPECIES)[number];
export type GuideTopic = Species | 'leeches' | 'lightning' | 'mist';

export interface GuideEntry {
  name: string;
  description: string;
  steps: string[];
}

export const FIELD_GUIDE: Record<GuideTopic, GuideEntry> = {
  elephant: {
    name: 'Elephants',
    description: 'Spread ears, a shaking head or thrown dust mean that you are too close.',
    steps: [
      'Stay at least 100 m away.',
      'Leave its path open and move back quietly.',
      'Do not stop to film.',
    ],
  },
  gaur: {
    name: 'Gaur',
    description: 'Very large, dark wild cattle with white lower legs. They are hard to see in mist.',
    steps: [
      'Stay at least 100 m away.',
      'Give most room to a herd with calves.',
      'In mist, walk slowly behind your guide.',
    ],
  },
  slothBear: {
    name: 'Sloth bear',
    description: 'A shaggy black bear with a pale snout. It is most dangerous when surprised.',
    steps: [
      'Keep together and let it hear you coming.',
      'Back away slowly. Do not run.',
      'Never go near cubs.',
    ],
  },
  wildDog: {
    name: 'Wild dogs',
    description: 'Rust-red dogs with dark tails that hunt in packs and usually avoid people.',
    steps: ['Stand together and let the pack pass.', 'Keep away from a kill or from pups.'],
  },
  leopard: {
    name: 'Leopard',
    description: 'Not confirmed on this trail, but know what to do.',
    steps: ['Do not run or crouch.', 'Keep children close to you.', 'Back away and leave it a way out.'],
  },
  tahr: {
    name: 'Nilgiri tahr',
    description: 'An endangered mountain goat of the high grassland and cliffs.',
    steps: ['Do not feed or touch it.', 'Never follow it towards a cliff.'],
  },
  sambar: {
    name: 'Sambar',
    description: 'A large brown deer of the forest edge. Its loud alarm call can mean a predator is near.',
    steps: ['Watch from a distance and do not feed it.', 'Tell your guide if you hear alarm calls.'],
  },
  other: {
    name: 'Other wildlife',
    description: 'The same habits keep you safe near any wild animal.',
    steps: ['Stop, keep together and stay quiet.', 'Give it room to leave.', 'Do as your guide says.'],
  },
  leeches: {
    name: 'Leeches',
    description: 'Common in wet grass and forest after rain.',
    steps: [
      'Wear leech socks.',
      'Slide one off with a fingernail or a card. Use no salt or flame.',
      'Wash the bite and cover it.',
    ],
  },
  lightning: {
    name: 'Lightning',
    description: 'Storms are worst from 2 PM, and the ridge has no shelter.',
    steps: [
      'At the first thunder, go down from the summit and the ridge.',
      'Keep away from lone trees, and spread out.',
      'Wait 30 minutes after the last thunder.',
    ],
  },
  mist: {
    name: 'Mist',
    description: 'It can hide the path in minutes, and one side of the ridge is a cliff.',
    steps: [
      'Stay with your guide.',
      'If you are separated, stop, keep warm and give three whistle blasts.',
      'Never take a short cut downhill.',
    ],
  },
};

export function getGuideAdvice(topic: GuideTopic): string {
  return FIELD_GUIDE[topic].steps.join('\n');
}
