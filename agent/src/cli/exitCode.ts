import { RequestError } from '../requestError';

export const ExitCode = {
  failure: 1,
  usage: 2,
  notRunning: 3,
  notFound: 4,
  cancelled: 130,
} as const;

const EXIT_CODES_BY_ERROR_CODE: Record<string, number> = {
  usage: ExitCode.usage,
  not_found: ExitCode.notFound,
  directory_not_found: ExitCode.notFound,
  cancelled: ExitCode.cancelled,
};

export function getExitCode(error: unknown): number {
  return (
    (error instanceof RequestError && EXIT_CODES_BY_ERROR_CODE[error.code]) || ExitCode.failure
  );
}

export function createUsageError(message: string): RequestError {
  return new RequestError('usage', message);
}

export function createCancelledError(): RequestError {
  return new RequestError('cancelled', 'Cancelled.');
}
