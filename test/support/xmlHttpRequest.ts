/** The part of XMLHttpRequest that Firestore's aggregation queries use. Node has none. */
class FetchXmlHttpRequest {
  readyState = 0;
  status = 0;
  responseText = '';
  onreadystatechange: (() => void) | null = null;
  private method = 'GET';
  private url = '';
  private headers = new Headers();

  open(method: string, url: string) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name: string, value: string) {
    this.headers.set(name, value);
  }

  async send(body: string) {
    try {
      const { url, method, headers } = this;
      const response = await fetch(new Request(url, { method, headers, body }));
      this.responseText = await response.text();
      this.status = response.status;
    } catch {
      // XMLHttpRequest reports a network failure as status 0.
      this.status = 0;
    }
    this.readyState = 4;
    this.onreadystatechange?.();
  }

  abort() {
    this.onreadystatechange = null;
  }
}

Object.assign(globalThis, { XMLHttpRequest: FetchXmlHttpRequest });
