// The package's index loads JSON in a way that plain Node refuses, so its files are named.
export { SAMPLE_PLACE, squareField } from '../../packages/fake-api/src/sample-sites';
export { DEFAULT_REGION } from '../../packages/fake-api/src/world';
