import { defineCallable } from '../core/callables';
import type { FunctionExports, ServerContext } from '../core/context';
import { confirmListing } from './confirmListing';
import { deleteListing } from './deleteListing';
import { publishListing } from './publishListing';
import { setListingStatus } from './setListingStatus';
import { updateListing } from './updateListing';

export function createListingFunctions(context: ServerContext): FunctionExports {
  return {
    publishListing: defineCallable(context, 'publishListing', publishListing),
    updateListing: defineCallable(context, 'updateListing', updateListing),
    setListingStatus: defineCallable(context, 'setListingStatus', setListingStatus),
    confirmListing: defineCallable(context, 'confirmListing', confirmListing),
    deleteListing: defineCallable(context, 'deleteListing', deleteListing),
  };
}
