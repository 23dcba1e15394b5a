import { destinations, type Destination, type FeatureId } from './destinations';

/** Maps `bluewren://my-details` or `my-details` to its screen. Any other address maps to none. */
export function resolveLink(link: string): Destination | undefined {
  const path = link.replace(/^bluewren:\/\//, '');
  return Object.hasOwn(destinations, path) ? destinations[path as FeatureId] : undefined;
}
