import type { MachineType } from '@farm/shared';
import type {
  BulkOutcome,
  BulkQuery,
  DistrictRates,
  PriceSignal,
  Rate,
  RateChange,
  RateCopy,
  RateRecord,
  RateWithdrawal,
  StateCoverage,
} from '@farm/shared/contracts';
import { api, pagedBy } from '@/api';

/** What a rate is for. */
export type Subject = { region: string; machineType: MachineType };

/** Many rates at once: a sheet's text, or a district to copy. */
export type Bulk = { sheet: string } | { copy: RateCopy };

export const {
  useCoverageQuery,
  useRateTableQuery,
  usePriceSignalsQuery,
  useRateHistoryInfiniteQuery,
  useSaveRateMutation,
  useWithdrawRateMutation,
  useSendBulkMutation,
  useExportSheetMutation,
} = api.enhanceEndpoints({ addTagTypes: ['RateTable'] }).injectEndpoints({
  endpoints: (build) => ({
    coverage: build.query<StateCoverage[], void>({
      query: () => '/rates/states',
      providesTags: ['RateTable'],
    }),
    rateTable: build.query<DistrictRates[], string>({
      query: (state) => ({ url: '/rates/table', params: { state } }),
      providesTags: ['RateTable'],
      keepUnusedDataFor: 0,
    }),
    priceSignals: build.query<PriceSignal[], string>({
      query: (region) => ({ url: '/verifier/price-signals', params: { region } }),
    }),
    rateHistory: build.infiniteQuery<RateRecord[], Subject, string | null>({
      infiniteQueryOptions: pagedBy<RateRecord>(({ id }) => id),
      query: ({ queryArg, pageParam }) => ({
        url: '/rates/history',
        params: { ...queryArg, before: pageParam ?? undefined },
      }),
      providesTags: ['RateTable'],
      keepUnusedDataFor: 0,
    }),
    saveRate: build.mutation<Rate, RateChange>({
      query: (body) => ({ url: '/rates', method: 'PUT', body }),
      invalidatesTags: ['RateTable'],
    }),
    withdrawRate: build.mutation<unknown, RateWithdrawal>({
      query: (body) => ({ url: '/rates/withdraw', method: 'POST', body }),
      invalidatesTags: ['RateTable'],
    }),
    sendBulk: build.mutation<BulkOutcome, { bulk: Bulk } & Partial<BulkQuery>>({
      query: ({ bulk, ...params }) => ({
        method: 'POST',
        params,
        ...('sheet' in bulk
          ? { url: '/rates/import', body: bulk.sheet, headers: { 'content-type': 'text/csv' } }
          : { url: '/rates/copy', body: bulk.copy }),
      }),
      invalidatesTags: (_outcome, _error, { dryRun }) => (dryRun ? [] : ['RateTable']),
    }),
    exportSheet: build.mutation<string, string | undefined>({
      query: (state) => ({ url: '/rates/export', params: { state } }),
    }),
  }),
});
