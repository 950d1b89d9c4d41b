import type { AccountFeature } from './accountFeature';

export const savedListingsFeature: AccountFeature = { *run() {} };
