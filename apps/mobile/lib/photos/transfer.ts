import { File, UploadType } from 'expo-file-system';
import type { Transfer, TransferReply } from './transfer-types';

/** Posts a file as multipart. Expo's `fetch` takes no file parts by address, and reports no progress. */
export function postFile({ url, uri, fields, onProgress, ...options }: Transfer): Promise<TransferReply> {
  return new File(uri).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: 'image/jpeg',
    parameters: fields,
    // A background session would wait out a lost connection in silence.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
}
