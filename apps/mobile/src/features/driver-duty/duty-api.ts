import type { DriverProfile, OnlineChange, Ping } from '@farm/shared/contracts';
import { api } from '@/api';

export const { sendOnline, sendPing } = api.injectEndpoints({
  endpoints: (build) => ({
    sendOnline: build.mutation<DriverProfile, OnlineChange>({
      query: (body) => ({ url: '/drivers/me/online', method: 'POST', body }),
    }),
    sendPing: build.mutation<unknown, Ping>({
      query: (body) => ({ url: '/drivers/me/ping', method: 'POST', body }),
    }),
  }),
}).endpoints;
