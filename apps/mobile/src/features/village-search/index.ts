export { VillageSearch } from './village-search';
