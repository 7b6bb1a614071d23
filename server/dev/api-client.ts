export interface Reply {
  status: number;
  headers: Headers;
  body: unknown;
}

export interface ApiClient {
  get(path: string): Promise<Reply>;
  post(path: string, body: unknown): Promise<Reply>;
  patch(path: string, body: unknown): Promise<Reply>;
  delete(path: string): Promise<Reply>;
}

/** Calls the API as the holder of a token or a coach's key, or as nobody. */
export function createApiClient(baseUrl: string, credential?: string): ApiClient {
  async function call(method: string, path: string, body?: unknown): Promise<Reply> {
    const headers = new Headers();
    if (credential) headers.set('authorization', `Bearer ${credential}`);
    if (body !== undefined) headers.set('content-type', 'application/json');
    const response = await fetch(baseUrl + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }
  return {
    get: (path) => call('GET', path),
    post: (path, body) => call('POST', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
  };
}
