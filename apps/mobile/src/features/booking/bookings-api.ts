import { LIMITS } from '@farm/shared';
import type { Booking, NewRating, NewReport, Rating } from '@farm/shared/contracts';
import { api, pagedBy } from '@/api';

type About<Body> = Body & { id: string };

export const bookingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBooking: build.query<Booking, string>({ query: (id) => `/bookings/${id}` }),
    // A query would join a call that is already on its way, whose answer may predate the news.
    refreshBooking: build.mutation<Booking, string>({ query: (id) => `/bookings/${id}` }),
    getLiveBookings: build.query<Booking[], void>({
      query: () => ({ url: '/bookings', params: { live: true, limit: LIMITS.maxPageSize } }),
    }),
    getHistory: build.infiniteQuery<Booking[], void, string | null>({
      query: ({ pageParam }) => ({ url: '/bookings', params: { before: pageParam ?? undefined } }),
      infiniteQueryOptions: pagedBy<Booking>(({ id }) => id),
    }),
    cancelBooking: build.mutation<Booking, About<{ reason?: string }>>({
      query: ({ id, ...body }) => ({ url: `/bookings/${id}/cancel`, method: 'POST', body }),
    }),
    report: build.mutation<Booking, About<NewReport>>({
      query: ({ id, ...body }) => ({ url: `/bookings/${id}/report`, method: 'POST', body }),
    }),
    confirmPaid: build.mutation<Booking, string>({
      query: (id) => ({ url: `/bookings/${id}/confirm-paid`, method: 'POST' }),
    }),
    rateDriver: build.mutation<Rating, NewRating>({
      query: (body) => ({ url: '/ratings', method: 'POST', body }),
    }),
  }),
});
