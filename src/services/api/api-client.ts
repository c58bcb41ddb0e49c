import type {
  AnalysisResponse,
  ContentPack,
  DailyResponse,
  Entitlement,
  PurchaseProof,
  ServerErrorCode,
} from './types';

export type PackIdentity = Pick<ContentPack, 'version' | 'tier'>;

/** The server's codes, and the failures in which no valid answer arrived. */
export type ApiErrorCode = ServerErrorCode | 'network_error' | 'timeout' | 'invalid_response';

export class ApiError extends Error {
  constructor(readonly code: ApiErrorCode) {
    super(`The API request failed with code ${code}.`);
  }
}

/** Every method rejects with an ApiError. */
export interface ApiClient {
  /** The caller owns the deadline: aborting `signal` rejects with code `timeout`. */
  analyzePassage(passage: string, signal: AbortSignal): Promise<AnalysisResponse>;
  /** Resolves to null when the `cached` pack is current. */
  fetchPack(cached: PackIdentity): Promise<ContentPack | null>;
  /** `date` is the device's local date, as YYYY-MM-DD. */
  fetchDaily(date: string): Promise<DailyResponse>;
  fetchEntitlement(): Promise<Entitlement>;
  submitPurchase(proof: PurchaseProof): Promise<Entitlement>;
  /** Calls `listener` whenever a new pack may exist. Returns the unsubscribe function. */
  subscribeToPackUpdates(listener: () => void): () => void;
}
