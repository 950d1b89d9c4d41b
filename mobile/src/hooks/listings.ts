import { useGetOwnListingsQuery } from '../store/endpoints/listings';

export {
  useConfirmListingMutation,
  useDeleteListingMutation,
  useGetListingLocationQuery,
  useGetListingQuery,
  useGetOwnListingsQuery,
  useSetListingStatusMutation,
} from '../store/endpoints/listings';

/** Undefined until the user's listings have loaded. */
export function useActiveListingCount(): number | undefined {
  return useGetOwnListingsQuery().data?.filter((listing) => listing.status === 'active').length;
}
