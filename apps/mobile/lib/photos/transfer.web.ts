import { heldBlob } from './browser/blobs';
import type { Transfer, TransferReply } from './transfer-types';

/** Posts a file as multipart. Unlike `fetch`, XHR reports an upload's progress. */
export function postFile({
  url,
  headers,
  fields,
  uri,
  signal,
  onProgress,
}: Transfer): Promise<TransferReply> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', heldBlob(uri), 'photo.jpg');

    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload did not finish'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
