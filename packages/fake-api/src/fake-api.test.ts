import { describeContract } from '../test/contract-suite';
import { FakeApi } from './fake-api';

describeContract('The fake API', () => {
  const api = new FakeApi();
  return {
    fetch: (path, init) => api.fetch(`https://localhost${path}`, init),
    connect: (token) => api.connect(token),
    codeFor: (phone) => api.codeFor(phone),
    verifierToken: () => api.addUser('verifier').token,
    now: () => api.now(),
    advance: (milliseconds) => api.advance(milliseconds),
  };
});
