export const FUNCTIONS_REGION = 'asia-south1';
export const APP_URL_PREFIX = 'barsati://';

export const PHOTO_SIZES = ['full', 'card', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function getDeployedFunctionsUrl(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}

export function getPhotoUrl(functionsUrl: string, photoKey: string, size: PhotoSize): string {
  return `${functionsUrl}/getPhoto/${photoKey}?size=${size}`;
}
