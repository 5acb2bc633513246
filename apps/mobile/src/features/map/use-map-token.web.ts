import { useGetConfigQuery } from '@/api';

/** One web build serves every operator, so the token comes from the server. */
export function useMapToken(): string | null {
  return useGetConfigQuery().data?.mapboxToken ?? null;
}
