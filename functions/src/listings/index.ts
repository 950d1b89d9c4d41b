import { defineCallable } from '../core/callables';
import type { FunctionExports, ServerContext } from '../core/context';
import { defineHttpFunction } from '../core/httpFunctions';
import { defineScheduledJob } from '../core/triggers';
import { confirmListing } from './confirmListing';
import { deleteListing } from './deleteListing';
import { getListingPage } from './page/getListingPage';
import { publishListing } from './publishListing';
import { setListingStatus } from './setListingStatus';
import { expireListings, requestListingConfirmations } from './staleListings';
import { updateListing } from './updateListing';

export function createListingFunctions(context: ServerContext): FunctionExports {
  return {
    publishListing: defineCallable(context, 'publishListing', publishListing),
    updateListing: defineCallable(context, 'updateListing', updateListing),
    setListingStatus: defineCallable(context, 'setListingStatus', setListingStatus),
    confirmListing: defineCallable(context, 'confirmListing', confirmListing),
    deleteListing: defineCallable(
      context,
      'deleteListing',
      deleteListing,
      context.secretNames.push,
    ),
    getListingPage: defineHttpFunction(context, ['GET', 'HEAD'], getListingPage),
    requestListingConfirmations: defineScheduledJob(
      context,
      'every day 10:00',
      requestListingConfirmations,
      context.secretNames.push,
    ),
    expireListings: defineScheduledJob(context, 'every 60 minutes', expireListings),
  };
}
