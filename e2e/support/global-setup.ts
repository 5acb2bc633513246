export { setup as default } from '../../apps/api/test/empty-database';
