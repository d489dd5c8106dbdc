/** Returns the `code` of an error that an Expo module rejected with, such as `ERR_TIMEOUT`. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
