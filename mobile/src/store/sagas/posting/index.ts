import type { AccountFeature } from '../accountFeature';

export const postingFeature: AccountFeature = { *run() {} };
