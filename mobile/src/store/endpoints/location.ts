import { coordinatesSchema, snapToGrid, type Locality } from '@barsati/domain';

import type { PositionFailure } from '../../services/location/locationService';
import type { Services } from '../../services/services';
import { baseApi, createQueryFn } from './baseApi';

export type LocationFailure = PositionFailure | 'outside_india';
type LocationResult = { locality: Locality } | { failure: LocationFailure };

/** Resolves to the grid point of the device's position, named after that point's nearest locality. */
async function locateUser({ locationService, geocoder }: Services): Promise<LocationResult> {
  const result = await locationService.requestPosition();
  if ('failure' in result) return result;

  const gridPoint = snapToGrid(result.coordinates);
  const isInIndia = coordinatesSchema.safeParse(gridPoint).success;
  const nearestLocality = isInIndia ? geocoder.findNearestLocality(gridPoint) : undefined;
  if (nearestLocality === undefined) return { failure: 'outside_india' };
  const { name, city } = nearestLocality;
  return { locality: { name, city, ...gridPoint } };
}

export const { useIsLocationDeniedQuery, useLocateUserMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: ['LocationPermission'] })
  .injectEndpoints({
    endpoints: (build) => ({
      isLocationDenied: build.query<boolean, void>({
        queryFn: createQueryFn(({ locationService }) => locationService.isPermissionDenied()),
        providesTags: ['LocationPermission'],
      }),
      locateUser: build.mutation<LocationResult, void>({
        queryFn: createQueryFn(locateUser),
        invalidatesTags: ['LocationPermission'],
      }),
    }),
  });
