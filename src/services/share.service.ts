export interface ShareService {
  /**
   * Opens the share sheet for a cached file. Resolves if the user cancels, and
   * reports no outcome, because Android's is unreliable.
   */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
