/** Every request that the app makes goes through here. */
export interface Network {
  fetch(url: string, request: RequestInit): Promise<Response>;
  /** Gives back a function that stops the listening. */
  onReconnect(listener: () => void): () => void;
}
