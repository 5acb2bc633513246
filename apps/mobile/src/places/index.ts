export { useLocated, usePlaceSearch, usePlacesInView } from './hooks';
export { locatePlace } from './place-index';
