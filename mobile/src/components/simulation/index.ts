import type { Steer } from './types';

// A phone has real sensors. The simulated visit is in index.web.ts, for browsers only.
export const VisitBar = () => null;
export const VisitOffer = () => null;
export const useIsSimulated = () => false;
export const useSteering: (listening: boolean) => Steer | null = () => null;
