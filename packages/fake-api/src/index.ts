export { FakeApi } from './fake-api';
export { SAMPLE_PLACE, squareField } from './sample-sites';
export { DEFAULT_REGION } from './world';
