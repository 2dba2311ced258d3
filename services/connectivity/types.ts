export interface Connectivity {
  /** Whether the device has any network. That says nothing about the server. */
  onNetworkChange(listener: (hasNetwork: boolean) => void): () => void;
  /** The app came back to the foreground. */
  onWake(listener: () => void): () => void;
}
