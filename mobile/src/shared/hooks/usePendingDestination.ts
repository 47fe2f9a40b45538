import type {Destination} from '../types/navigation';
import {createRequiredContext} from '../utils/createRequiredContext';

type PendingDestinationState = [
  Destination | null,
  (destination: Destination | null) => void,
];

/** The screen that a link or notification asked for. One that needs a user is held until sign-in. */
export const [PendingDestinationProvider, usePendingDestination] =
  createRequiredContext<PendingDestinationState>('PendingDestinationProvider');
