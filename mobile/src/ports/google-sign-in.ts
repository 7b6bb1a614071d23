/** What the browser brings back, to be exchanged for tokens. */
export interface GoogleAuthorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** The browser's part of OAuth. Every other request to Google goes through `Network`. */
export interface GoogleSignIn {
  clientId: string;
  /** Null when the user closes the browser or declines. */
  authorize(scopes: string[]): Promise<GoogleAuthorization | null>;
}
