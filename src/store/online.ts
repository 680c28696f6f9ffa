import type { Api } from '../api';
import { ApiFailure, failureKind } from '../api/failure';

/** Makes a call as the signed-in account. */
export type Online = <T>(call: (api: Api) => Promise<T>) => Promise<T>;

/** Once `closed` is aborted, no call goes out and replies still on their way are dropped. */
export function createOnline(api: Api, closed: AbortSignal, onUnauthorized: () => void): Online {
  function requireOpen(): void {
    if (closed.aborted) throw new ApiFailure('offline');
  }

  return async (call) => {
    requireOpen();
    try {
      return await call(api).finally(requireOpen);
    } catch (error) {
      if (failureKind(error) === 'unauthorized') onUnauthorized();
      throw error;
    }
  };
}
