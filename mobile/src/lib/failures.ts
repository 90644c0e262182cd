import { ApiError } from './http';
import { toast } from './prompts';

export const wasRefused = (
  error: unknown,
  ...statuses: number[]
): error is ApiError =>
  error instanceof ApiError && statuses.includes(error.status);

/** For a write that has no form to show its error in. `send` has already announced a 403. */
export function announceFailure(error: Error): void {
  if (!wasRefused(error, 403)) {
    toast(error.message, 'error');
  }
}
