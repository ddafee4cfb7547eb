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
    xhr.onerror = xhr.onabort = (): void => reject(new Error('No reply'));
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
