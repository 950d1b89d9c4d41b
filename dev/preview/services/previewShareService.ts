import type { ShareService } from '../../../mobile/src/services/share/shareService';

function logSharedContent(content: string): Promise<void> {
  console.info(`Shared:\n${content}`);
  return Promise.resolve();
}

export function createPreviewShareService(): ShareService {
  return { shareText: logSharedContent, sharePhoto: logSharedContent };
}
