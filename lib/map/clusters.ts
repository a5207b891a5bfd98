import Supercluster from 'supercluster';

import type { Point } from '@/contract/listing';

import { boundsOf, ZOOM, type Region, type Size } from './camera';
import type { CacheSummary } from '../caches/cache';

export type Spot =
  | { kind: 'cache'; point: Point; cache: CacheSummary }
  | { kind: 'cluster'; point: Point; id: number; count: number; isAllFound: boolean };

/** Spots just outside the view are mounted too, so that they are there when a drag begins. */
const MARGIN = 80;

export function clusterCaches(caches: CacheSummary[]) {
  const index = new Supercluster<CacheSummary, { isAllFound: boolean }>({
    radius: 52,
    extent: 256,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    map: (cache) => ({ isAllFound: cache.isFound }),
    reduce: (cluster, part) => {
      cluster.isAllFound &&= part.isAllFound;
    },
  }).load(
    caches.map((cache) => ({
      type: 'Feature',
      properties: cache,
      geometry: { type: 'Point', coordinates: [cache.lon, cache.lat] },
    })),
  );

  return {
    visibleIn(region: Region, { width, height }: Size): Spot[] {
      const bounds = boundsOf(region, { width: width + 2 * MARGIN, height: height + 2 * MARGIN });
      return index.getClusters(bounds, Math.round(region.zoom - 0.25)).map((feature): Spot => {
        const { properties } = feature;
        if (!('cluster' in properties))
          return { kind: 'cache', point: properties, cache: properties };
        const [lon = 0, lat = 0] = feature.geometry.coordinates;
        const { cluster_id: id, point_count: count, isAllFound } = properties;
        return { kind: 'cluster', point: { lat, lon }, id, count, isAllFound };
      });
    },

    /** The zoom at which the cluster comes apart, or its caches if they stand too close for any. */
    open(id: number): { zoom: number } | { caches: CacheSummary[] } {
      const zoom = index.getClusterExpansionZoom(id);
      if (zoom <= ZOOM.max) return { zoom };
      return { caches: index.getLeaves(id, Infinity).map((leaf) => leaf.properties) };
    },
  };
}
