import type { NearbyCounts, NearbyQuery, Rate } from '@farm/shared/contracts';
import { api, serverNow } from '@/api';
import { ratesReceived } from './rates-slice';

export const ratesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDistrictRates: build.query<Rate[], string>({
      query: (region) => ({ url: '/rates', params: { region } }),
      // A reply is filed under the district that was asked for, however late it comes.
      onQueryStarted: async (region, { dispatch, queryFulfilled }) => {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) dispatch(ratesReceived({ region, rates: reply.data, at: serverNow() }));
      },
    }),
    getNearbyCounts: build.query<NearbyCounts, NearbyQuery>({
      query: (params) => ({ url: '/drivers/nearby', params }),
    }),
  }),
});
