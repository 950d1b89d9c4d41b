import type { AccountFeature } from '../accountFeature';

export const chatFeature: AccountFeature = { *run() {} };
