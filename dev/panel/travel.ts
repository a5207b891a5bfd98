import type { Point } from '@/contract/listing';
import { readCache, readSummaries } from '@/lib/caches/readCaches';
import { targetsOf } from '@/lib/caches/targets';
import type { Reader } from '@/lib/db/database';
import { bearingDegrees, distanceMeters, sortByDistance } from '@/lib/geo';

import { openDatabase } from '../browser/database';
import { simulator } from '../browser/simulator';

const STEP_SECONDS = 0.5;

/** The target that is open in the app, or else the nearest saved cache. */
export async function findGoal(): Promise<Point | undefined> {
  const connection = await openDatabase();
  const db: Reader = { all: (sql, ...params) => connection.getAllAsync(sql, params) };
  const cache = await readCache(db, /^\/cache\/(\w+)/.exec(location.pathname)?.[1] ?? '');
  if (!cache) return sortByDistance(await readSummaries(db), simulator.getState().position)[0];
  const targets = targetsOf(cache);
  const chosen = new URLSearchParams(location.search).get('target');
  return (targets.find(({ id }) => id === chosen) ?? targets[0])?.point ?? undefined;
}

/** Faces the goal, and moves along the way to it until `metersLeft` remain. */
export function approach(goal: Point, metersLeft: number): void {
  const { position } = simulator.getState();
  const share = 1 - metersLeft / distanceMeters(position, goal);
  if (!(share > 0)) return;
  const along = (axis: keyof Point) => position[axis] + (goal[axis] - position[axis]) * share;
  simulator.setState({
    position: { lat: along('lat'), lon: along('lon') },
    heading: Math.floor(bearingDegrees(position, goal)),
  });
}

/** Goes on until it arrives, or until something else sets the speed. */
export function travel(goal: Point, speed: number): void {
  simulator.setState({ speed });
  const timer = setInterval(() => {
    const world = simulator.getState();
    if (world.speed !== speed) return clearInterval(timer);
    const left = Math.max(1, distanceMeters(world.position, goal) - speed * STEP_SECONDS);
    approach(goal, left);
    if (left === 1) simulator.setState({ speed: 0 });
  }, STEP_SECONDS * 1000);
}
