import { useQuery } from '@tanstack/react-query';
import { instrumentMemory } from '../libs/database/instruments.js';

/** The Device that the app would reconnect to, read again each time that it is `enabled`. */
export const useRememberedInstrument = (enabled) =>
  useQuery({
    queryKey: ['rememberedInstrument', enabled],
    queryFn: instrumentMemory.lastUsed,
    enabled
  }).data;
