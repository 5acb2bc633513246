import type { ReportKind, VerifyStatus } from '@farm/shared';
import type { DeletionRequest, DriverReview, Report, ReportedDriver } from '@farm/shared/contracts';
import { api, pagedBy } from '@/api';
import { discardFile, keepReply, type LocalFile } from '@/platform/files';

type Application = Pick<DriverReview, 'userId' | 'submittedAt'>;

export const {
  useDriverReviewsInfiniteQuery,
  useLicenceQuery,
  useApproveDriverMutation,
  useRejectDriverMutation,
  useReportsInfiniteQuery,
  useReportedDriversQuery,
  useCloseJobMutation,
  useDeletionsInfiniteQuery,
  useEraseMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Casework'] }).injectEndpoints({
  endpoints: (build) => ({
    driverReviews: build.infiniteQuery<DriverReview[], VerifyStatus, string | null>({
      infiniteQueryOptions: pagedBy<DriverReview>(({ userId }) => userId),
      query: ({ queryArg: status, pageParam }) => ({
        url: '/verifier/drivers',
        params: { status, before: pageParam ?? undefined },
      }),
      providesTags: ['Casework'],
      keepUnusedDataFor: 0,
    }),
    // The copy on this device lasts only while it is being looked at.
    licence: build.query<LocalFile, Application>({
      query: ({ userId }) => ({
        url: `/drivers/${userId}/licence`,
        responseHandler: (reply) => (reply.ok ? keepReply(reply) : reply.json()),
      }),
      keepUnusedDataFor: 0,
      onCacheEntryAdded: async (_application, { cacheDataLoaded, cacheEntryRemoved }) => {
        const { data } = await cacheDataLoaded;
        await cacheEntryRemoved;
        discardFile(data);
      },
    }),
    approveDriver: build.mutation<unknown, Application>({
      query: ({ userId, submittedAt }) => ({
        url: `/verifier/drivers/${userId}/approve`,
        method: 'POST',
        body: { submittedAt },
      }),
      invalidatesTags: ['Casework'],
    }),
    rejectDriver: build.mutation<unknown, { userId: string; reason: string }>({
      query: ({ userId, reason }) => ({
        url: `/verifier/drivers/${userId}/reject`,
        method: 'POST',
        body: { reason },
      }),
      invalidatesTags: ['Casework'],
    }),
    reports: build.infiniteQuery<Report[], { kind?: ReportKind }, string | null>({
      infiniteQueryOptions: pagedBy<Report>(({ id }) => id),
      query: ({ queryArg, pageParam }) => ({
        url: '/verifier/reports',
        params: { ...queryArg, before: pageParam ?? undefined },
      }),
      providesTags: ['Casework'],
      keepUnusedDataFor: 0,
    }),
    reportedDrivers: build.query<ReportedDriver[], void>({
      query: () => '/verifier/reported-drivers',
      providesTags: ['Casework'],
      keepUnusedDataFor: 0,
    }),
    closeJob: build.mutation<unknown, { bookingId: string; reason: string }>({
      query: ({ bookingId, reason }) => ({
        url: `/bookings/${bookingId}/close`,
        method: 'POST',
        body: { reason },
      }),
      invalidatesTags: ['Casework'],
    }),
    deletions: build.infiniteQuery<DeletionRequest[], void, string | null>({
      infiniteQueryOptions: pagedBy<DeletionRequest>(({ userId }) => userId),
      query: ({ pageParam }) => ({
        url: '/verifier/deletions',
        params: { before: pageParam ?? undefined },
      }),
      providesTags: ['Casework'],
    }),
    erase: build.mutation<unknown, string>({
      query: (userId) => ({ url: `/verifier/deletions/${userId}/erase`, method: 'POST' }),
      invalidatesTags: ['Casework'],
    }),
  }),
});
