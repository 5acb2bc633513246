export { RequestList } from './request-list';
export { refreshRequests } from './requests-api';
export { selectHeldRequests } from './requests-slice';
export { useRequestFeed } from './use-request-feed';
