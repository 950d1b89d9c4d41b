/** The next call of `functionName` reaches the server, and then fails as a network error. */
export function dropNextResponse(functionName: string) {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    const response = await originalFetch(input, init);
    if (!String(input).endsWith(`/${functionName}`)) return response;
    globalThis.fetch = originalFetch;
    throw new TypeError('Network request failed');
  };
}
