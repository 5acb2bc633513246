import type { Booking, DriverRequest } from '@farm/shared/contracts';
import { api } from '@/api';
import type { AppThunk } from '@/store';
import { requestsListed } from './requests-slice';

const requestsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRequests: build.query<DriverRequest[], void>({
      query: () => '/drivers/me/requests',
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const askedAt = Date.now();
        const reply = await queryFulfilled.catch(() => null);
        if (reply) dispatch(requestsListed({ list: reply.data, askedAt }));
      },
    }),
    acceptRequest: build.mutation<Booking, string>({
      query: (id) => ({ url: `/bookings/${id}/accept`, method: 'POST' }),
    }),
    declineRequest: build.mutation<unknown, string>({
      query: (id) => ({ url: `/bookings/${id}/decline`, method: 'POST' }),
    }),
  }),
});

export const { useListRequestsQuery, useAcceptRequestMutation, useDeclineRequestMutation } =
  requestsApi;

export function refreshRequests(): AppThunk<Promise<unknown>> {
  const options = { subscribe: false, forceRefetch: true };
  return (dispatch) => dispatch(requestsApi.endpoints.listRequests.initiate(undefined, options));
}
