import type { PhotoSize, PushData, PushToken } from '@barsati/domain';

export interface EmailSender {
  sendCode(emailAddress: string, code: string): Promise<void>;
}

export interface SmsSender {
  sendCode(phoneNumber: string, code: string): Promise<void>;
}

export interface MediaStore {
  /** Stores every size of a JPEG. When `key` exists, the call succeeds and changes nothing. */
  upload(images: Record<PhotoSize, Buffer>, key: string): Promise<void>;
  getUrl(key: string, size: PhotoSize): string;
  /** Resolves to null when `key` does not exist. */
  download(key: string, size: PhotoSize): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  remove(key: string): Promise<void>;
}

export interface PushService {
  /** Resolves to `token_expired` when the platform has dropped `token`. Rejects on other failures. */
  send(
    token: PushToken,
    title: string,
    body: string,
    data: PushData,
  ): Promise<'sent' | 'token_expired'>;
}

export interface Services {
  emailSender: EmailSender;
  smsSender: SmsSender;
  mediaStore: MediaStore;
  pushService: PushService;
  /** The HMAC key for codes and contacts. A secret has a value only inside a handler. */
  getHmacSecret: () => string;
  getCurrentTime: () => number;
}
