/** Opens the system share sheet. Dismissing the sheet is not an error. */
export interface ShareService {
  shareText: (message: string) => Promise<void>;
  /** Rejects with a `network` failure when `photoUrl` cannot be downloaded. */
  sharePhoto: (photoUrl: string) => Promise<void>;
}
