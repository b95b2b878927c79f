import { isAxiosError } from 'axios';
import { i18n } from '@/i18n';
import { ErrorCode, type ErrorBody } from './generated';

/** The server's refusal of one mutation of a `/sync` batch. */
export class RefusalError extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the API's error body. A proxy's error page has none. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  if (error instanceof RefusalError) return error.body;
  return isAxiosError<ErrorBody>(error) && error.response?.data?.code ? error.response.data : undefined;
}

export function isRequestError(error: unknown): boolean {
  return isAxiosError(error) || error instanceof RefusalError;
}

export function describeErrorBody({ code, fields }: ErrorBody): string {
  const [fieldCode] = Object.values(fields ?? {});
  if (fieldCode) return i18n.t([`fieldErrors.${fieldCode}`, 'errors.invalid_input']);
  // A newer server may send a code that this version of the app does not know.
  return Object.values(ErrorCode).includes(code) ? i18n.t(`errors.${code}`) : i18n.t('errors.internal_error');
}

/** Returns what went wrong in the user's language. */
export function describeError(error: unknown): string {
  const body = getErrorBody(error);
  if (body) return describeErrorBody(body);
  if (!isAxiosError(error) || error.response) return i18n.t('errors.internal_error');
  return error.code === 'ETIMEDOUT' ? i18n.t('errors.timeout') : i18n.t('errors.network');
}
