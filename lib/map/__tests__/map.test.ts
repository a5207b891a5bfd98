import fc from 'fast-check';

import { distanceMeters } from '@/lib/geo';
import { HOME, listing, manyListings, northOfHome } from '@/test/support/listings';

import {
  boundsOf,
  firstRegion,
  flatten,
  getCenterTiles,
  regionAround,
  scaleBar,
  unflatten,
} from '../camera';
import { clusterCaches } from '../clusters';

const SIZE = { width: 390, height: 700 };
const pointIn = (lat, lon) =>
  fc.record({ lat: fc.double({ ...lat, noNaN: true }), lon: fc.double({ ...lon, noNaN: true }) });

test('the projection can be undone', () => {
  fc.assert(
    fc.property(pointIn({ min: -85, max: 85 }, { min: -180, max: 180 }), (point) => {
      expect(distanceMeters(unflatten(flatten(point)), point)).toBeLessThan(0.001);
    }),
  );
});

test('tiles are numbered as tile servers number them', () => {
  expect(getCenterTiles({ lat: 52.23, lon: 21.01, zoom: 10.4 }, 18)[0]).toEqual([10, 571, 337]);
});

test('a region around points holds them all', () => {
  const inEurope = pointIn({ min: 35, max: 65 }, { min: -10, max: 30 });
  fc.assert(
    fc.property(fc.array(inEurope, { minLength: 1 }), (points) => {
      const [west, south, east, north] = boundsOf(regionAround(points, SIZE), SIZE);
      expect(
        points.filter(({ lat, lon }) => lon < west || lon > east || lat < south || lat > north),
      ).toEqual([]);
    }),
  );
});

test('the map opens on the caches when the user is far from them', () => {
  const far = northOfHome(300_000);
  expect(distanceMeters(firstRegion([far], HOME, SIZE), far)).toBeLessThan(1);
  expect(distanceMeters(firstRegion([far, northOfHome(400)], HOME, SIZE), HOME)).toBeCloseTo(
    200,
    0,
  );
});

test('the scale bar is as long as it says', () => {
  const region = { ...HOME, zoom: 14.3 };
  const { meters, width } = scaleBar(region, 120);
  const [west, , east] = boundsOf(region, { width, height: 1 });
  expect(meters).toBe(500);
  expect(distanceMeters({ ...HOME, lon: west }, { ...HOME, lon: east })).toBeCloseTo(500, 1);
});

test('a cluster opens by zooming in, or as a list when its caches share one spot', () => {
  const apart = clusterCaches(manyListings(2, (index) => northOfHome(index * 50)));
  const [cluster] = apart.visibleIn({ ...HOME, zoom: 10 }, SIZE);
  expect(cluster).toMatchObject({ kind: 'cluster', count: 2 });
  expect(apart.visibleIn({ ...cluster.point, ...apart.open(cluster.id) }, SIZE)).toHaveLength(2);

  const together = clusterCaches([listing('OP0001', HOME), listing('OP0002', HOME)]);
  const [stack] = together.visibleIn({ ...HOME, zoom: 10 }, SIZE);
  expect(together.open(stack.id).caches).toHaveLength(2);
});

test('center tiles never exceed the maximum zoom of the tile server', () => {
  const tiles = getCenterTiles({ lat: 52.23, lon: 21.01, zoom: 20 }, 10);
  expect(tiles).toEqual(Array(3).fill([10, 571, 337]));
});
