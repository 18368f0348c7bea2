import { useQuery } from '@tanstack/react-query';

import * as networkingApi from '../services/networkingApi';

// The directory is large, and its changes are not announced.
const DIRECTORY_STALE_TIME_MS = 300000;

export function useMatches() {
  return useQuery({
    queryKey: ['matches'],
    queryFn: networkingApi.fetchMatches,
  });
}

export function useDirectory() {
  return useQuery({
    queryKey: ['directory'],
    queryFn: networkingApi.fetchDirectory,
    staleTime: DIRECTORY_STALE_TIME_MS,
    // Comparing 5,000 entries with their previous copies would block typing.
    structuralSharing: false,
  });
}

export function useProfile(userId) {
  return useQuery({
    queryKey: ['profile', userId],
    queryFn: () => networkingApi.fetchProfile(userId),
  });
}
