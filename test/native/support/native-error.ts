/** An error as an Expo module rejects with it. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(`Native call failed: code=${code}`), { code });
}
