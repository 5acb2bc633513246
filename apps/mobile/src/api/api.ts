import type { AppConfig } from '@farm/shared/contracts';
import { createApi } from '@reduxjs/toolkit/query/react';
import { registerSlice } from '@/store/slices';
import { baseQuery } from './base-query';

/** Features add their routes with `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  refetchOnReconnect: true,
  endpoints: (build) => ({
    getConfig: build.query<AppConfig, void>({ query: () => '/config' }),
    checkHealth: build.mutation<unknown, void>({ query: () => '/health' }),
  }),
});

registerSlice(api);

export const { useGetConfigQuery } = api;
