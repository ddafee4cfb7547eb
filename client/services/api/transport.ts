export type Bytes = Blob | ArrayBuffer | Uint8Array<ArrayBuffer>;

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string | Bytes;
  signal: AbortSignal;
  /** The share of the body that has been sent, from 0 to 1. */
  onProgress?: (sent: number) => void;
}

export interface HttpReply {
  status: number;
  text: string;
  header(name: string): string | null;
}

/** Carries one request to the API. It rejects only when no reply comes. */
export type Transport = (request: HttpRequest) => Promise<HttpReply>;

/** XMLHttpRequest, because `fetch` reports no upload progress. */
export const httpTransport: Transport = (request) =>
  new Promise((resolve, reject) => {
    const { method, url, headers, body, signal, onProgress } = request;
    const rejectRequest = (): void =>
      reject(new Error(`No response to the ${method} request`));
    const xhr = new XMLHttpRequest();
    xhr.open(method, url);
    for (const [name, value] of Object.entries(headers)) {
      xhr.setRequestHeader(name, value);
    }
    if (onProgress) {
      xhr.upload.onprogress = ({ loaded, total }): void =>
        onProgress(total > 0 ? loaded / total : 0);
    }
    xhr.onload = (): void =>
      resolve({
        status: xhr.status,
        text: xhr.responseText,
        header: (name) => xhr.getResponseHeader(name),
      });
    // React Native reports the system's own timeout as `timeout`, not `error`.
    xhr.onerror = xhr.onabort = xhr.ontimeout = rejectRequest;
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
