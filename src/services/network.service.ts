export interface NetworkService {
  /** Resolves to false while the connection state is unknown. */
  checkIsOffline(): Promise<boolean>;
  /** Returns a function that removes `listener`. */
  addOfflineListener(listener: (isOffline: boolean) => void): () => void;
}
