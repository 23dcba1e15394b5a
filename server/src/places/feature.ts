import {
  placeQuerySchema,
  type PlaceQuery,
  type PlaceSearchResult,
} from '@bluewren/contract/places';
import type { ServerFeature } from '../feature';
import { hasImportedLocalities } from './localityStore';
import { createPlaceCopyReader, refreshPlacesJob } from './placeCopy';
import { searchPlaces } from './placeSearch';

export const placesFeature: ServerFeature = {
  jobs: [refreshPlacesJob],
  async registerRoutes(app, context) {
    if (!(await hasImportedLocalities(context.database))) {
      context.logger.warn(
        'No localities are imported, so place search matches only the suburbs and postcodes of the places themselves. Run `npm run import:localities -- FILE`.',
      );
    }

    const readPlaceCopy = createPlaceCopyReader(context);
    app.get<{ Querystring: PlaceQuery }>(
      '/places',
      {
        schema: {
          summary: 'Find the service centres or merchants near a position, suburb or postcode',
          querystring: placeQuerySchema,
        },
      },
      async ({ query }): Promise<PlaceSearchResult> => {
        const copy = await readPlaceCopy();
        return {
          ...(await searchPlaces(context.database, query)),
          categories: copy.categories[query.kind],
          skippedCount: copy.skipped_count,
        };
      },
    );
  },
};
