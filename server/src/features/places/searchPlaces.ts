import type {Place} from '@porchnote/contracts';
import type {QueryExecutor} from '../../database/connection';
import {ensureGazetteer} from './gazetteer';
import {getDistanceKilometers} from './geometry';
import {
  findGazetteerAreas,
  findHomesByAddress,
  findHomesByMlsNumber,
  findListingAreas,
  listListingCities,
  type Area,
} from './placeQueries';
import {createSearchKey} from './searchKey';

const MAX_PLACE_COUNT = 8;
const MAX_PROXIMITY_SCORE = 3;
const HALF_PROXIMITY_KILOMETERS = 50;

function convertToPlace({label, lat, lng, bbox}: Area): Place {
  return {label, lat, lng, bbox};
}

/** One point equals ten times the population. */
function scoreArea(
  area: Area,
  queryKey: string,
  listingCities: Area[],
): number {
  const distanceKilometers = Math.min(
    ...listingCities.map(city => getDistanceKilometers(area, city)),
  );
  const proximityScore =
    MAX_PROXIMITY_SCORE / (1 + distanceKilometers / HALF_PROXIMITY_KILOMETERS);
  const wholeWordScore = area.searchKey.startsWith(queryKey) ? 2 : 0;
  return Math.log10(area.population + 1) + proximityScore + wholeWordScore;
}

async function findAreas(
  executor: QueryExecutor,
  query: string,
): Promise<Place[]> {
  const [listingCities, listingAreas, gazetteerAreas] = await Promise.all([
    listListingCities(executor),
    findListingAreas(executor, query),
    findGazetteerAreas(executor, query),
  ]);
  const areasByLabel = new Map<string, Area>();
  // A city in both sources has the bounding box of its listings and the larger population.
  for (const area of [...listingAreas, ...gazetteerAreas]) {
    const labelKey = createSearchKey(area.label);
    const firstArea = areasByLabel.get(labelKey) ?? area;
    areasByLabel.set(labelKey, {
      ...firstArea,
      population: Math.max(firstArea.population, area.population),
    });
  }
  const queryKey = createSearchKey(query);
  return [...areasByLabel.values()]
    .map(area => ({area, score: scoreArea(area, queryKey, listingCities)}))
    .sort((first, second) => second.score - first.score)
    .map(({area}) => convertToPlace(area));
}

/** After the first comma, people write a state, a country or a nearby city that the stored name may lack. */
async function findWithOptionalSuffix(
  query: string,
  findPlaces: (query: string) => Promise<Place[]>,
): Promise<Place[]> {
  const places = await findPlaces(query);
  const commaIndex = query.indexOf(',');
  return places.length === 0 && commaIndex > 0
    ? findPlaces(query.slice(0, commaIndex))
    : places;
}

export async function searchPlaces(
  executor: QueryExecutor,
  query: string | undefined,
): Promise<Place[]> {
  if (!query) {
    const cities = await listListingCities(executor);
    return cities.slice(0, MAX_PLACE_COUNT).map(convertToPlace);
  }
  await ensureGazetteer(executor);
  const placeGroups = await Promise.all([
    findHomesByMlsNumber(executor, query),
    findWithOptionalSuffix(query, text => findHomesByAddress(executor, text)),
    findWithOptionalSuffix(query, text => findAreas(executor, text)),
  ]);
  return placeGroups.flat().slice(0, MAX_PLACE_COUNT);
}
