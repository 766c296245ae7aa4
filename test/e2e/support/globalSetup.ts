export { buildDevTargets as default } from '../../../dev/stack/devBuild';
