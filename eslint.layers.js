const { readdirSync } = require('node:fs');
const path = require('node:path');

/** The subdirectories of each directory, lowest first. One imports only those before it, so none form a cycle. */
const LAYERS = {
  src: ['types', 'lib', 'domain', 'constants', 'core', 'components', 'features', 'app'],
  'src/domain': [
    'common',
    'system',
    'alert',
    'account',
    'trail',
    'party',
    'declaration',
    'payment',
    'booking',
    'gate',
    'notice',
    'sos',
    'office',
    'contract',
  ],
  'src/core': [
    'server',
    'account',
    'party',
    'trail',
    'alert',
    'booking',
    'waitlist',
    'payment',
    'declaration',
    'notice',
    'gate',
    'sos',
    'flows',
  ],
  'src/features': [
    'shell',
    'system',
    'map',
    'party',
    'trail',
    'notice',
    'sighting',
    'alert',
    'declaration',
    'payment',
    'waitlist',
    'booking',
    'gate',
    'sos',
    'change',
    'companion',
    'trips',
    'explore',
    'account',
    'office',
  ],
  'functions/src': [
    'common',
    'adapters',
    'database',
    'runtime',
    'tasks',
    'alert',
    'account',
    'trail',
    'booking',
    'waitlist',
    'party',
    'declaration',
    'payment',
    'notice',
    'sos',
    'gate',
    'companion',
    'change',
    'checkout',
    'closure',
    'office',
    'retention',
    'migration',
    'system',
    'api',
  ],
};

/** Shared libraries. Their files are imported directly; every other subdirectory has an entry file. */
const LIBRARIES = [
  'src/domain/common',
  ...['common', 'adapters', 'database', 'runtime', 'tasks'].map((name) => `functions/src/${name}`),
];

function assertAllListed(parent, names) {
  for (const entry of readdirSync(path.join(__dirname, parent), { withFileTypes: true })) {
    if (entry.isDirectory() && !names.includes(entry.name))
      throw new Error(`Add ${parent}/${entry.name} to LAYERS in eslint.layers.js`);
  }
}

function listOrderZones(parent, names) {
  return names.slice(0, -1).map((name, index) => ({
    target: `./${parent}/${name}`,
    from: names.slice(index + 1).map((higherName) => `./${parent}/${higherName}`),
    message: `${parent}/${name} imports only the directories before it in eslint.layers.js.`,
  }));
}

function listEntryZones(parent, names) {
  const importers = [
    './functions/src/index.ts',
    './scripts',
    './src/app',
    './src/components',
    ...Object.entries(LAYERS)
      .filter(([directory]) => directory !== 'src')
      .flatMap(([directory, children]) => children.map((name) => `./${directory}/${name}`)),
  ];
  return names
    .map((name) => `${parent}/${name}`)
    .filter((domain) => parent !== 'src' && !LIBRARIES.includes(domain))
    .map((domain) => ({
      target: importers.filter((importer) => importer !== `./${domain}`),
      from: `./${domain}`,
      except: ['./index.ts', './boot.ts'],
      message: `Import ${domain} through its entry file.`,
    }));
}

/** The zones of the rule import/no-restricted-paths. */
module.exports = [
  { target: ['./index.ts', './src', './functions', './scripts'], from: ['./dev', './test', './bench'] },
  { target: './src', from: './functions' },
  { target: './functions', from: './src', except: ['./domain'] },
  { target: './src/components', from: './src/core', message: 'The kit imports no store.' },
  { target: ['./src/components', './src/features'], from: './src/lib/firebase' },
  { target: './src/domain', from: './src/lib', except: ['./errors.ts', './parser.ts', './querySpec.ts'] },
  ...Object.entries(LAYERS).flatMap(([parent, names]) => {
    assertAllListed(parent, names);
    return [...listOrderZones(parent, names), ...listEntryZones(parent, names)];
  }),
];
