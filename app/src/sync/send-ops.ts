import { readJson, type ApiClient } from '../api/client';
import type { SyncEnvironment } from './synced-round';

/** Sends ops as the account that `api` is signed in to. */
export function createOpSender(api: ApiClient): SyncEnvironment['sendOps'] {
  return (id, json, signal) => readJson(api.rounds[':id'].sync.$post({ param: { id }, json }, { init: { signal } }));
}
