export interface ShareService {}
