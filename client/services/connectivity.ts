export interface ConnectivityService {
  /** Reports whether the API can be reached, once known and on each change. */
  subscribe(listener: (online: boolean) => void): () => void;
}
