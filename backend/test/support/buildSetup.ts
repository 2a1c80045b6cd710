export { buildServer as default } from '../../../scripts/buildServer';
