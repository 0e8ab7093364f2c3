import type { NearbyFilters } from '@buddy/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './saved';
import { onSessionEnd } from './session';

export const NO_FILTERS: NearbyFilters = { size: [], pace: [], length: [], tag: [] };

export const useFilters = create<NearbyFilters>()(persist(() => NO_FILTERS, savedAs('filters')));

export function countFilters(filters: NearbyFilters): number {
  return Object.values(filters).flat().length;
}

export function applyFilters(filters: NearbyFilters): void {
  useFilters.setState(filters);
}

export function removeFilter(kind: keyof NearbyFilters, value: string): void {
  useFilters.setState((filters) => ({ [kind]: filters[kind].filter((chosen) => chosen !== value) }));
}

export function clearFilters(): void {
  applyFilters(NO_FILTERS);
}

onSessionEnd(clearFilters);
