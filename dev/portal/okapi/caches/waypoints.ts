import type { Point } from '../../../../contract/listing';
import { locationText } from '../../geo';
import type { Cache } from '../../state/cache';
import { translate } from '../language';

const kind = (en: string, pl: string, gcType: string, symbol: string) => ({
  label: { en, pl },
  gcType,
  symbol,
});

const OTHER = kind('Reference point', 'Punkt odniesienia', 'Reference Point', 'Waypoint');

const KINDS: Record<string, typeof OTHER> = {
  parking: kind('Parking area', 'Parking', 'Parking Area', 'Parking Area'),
  'physical-stage': kind('Physical point', 'Punkt fizyczny', 'Physical Stage', 'Flag, Green'),
  'virtual-stage': kind('Virtual point', 'Punkt wirtualny', 'Virtual Stage', 'Flag, Green'),
  final: kind('Final location', 'Punkt końcowy', 'Final Location', 'Flag, Red'),
  poi: kind('Interesting place', 'Ciekawe miejsce', 'Reference Point', 'Diamond, Green'),
  'user-coords': kind(
    'User location',
    'Współrzędne użytkownika',
    'Reference Point',
    'Block, Green',
  ),
};

const HIDDEN: Point = { lat: 0, lon: 0 };

export function describeWaypoints({ code, waypoints }: Cache, languages: string[], solved?: Point) {
  const stages = waypoints.filter(({ type }) => type.endsWith('-stage'));
  const stageWord = translate({ en: 'Stage', pl: 'Etap' }, languages);
  const named = waypoints.map((waypoint, index) => {
    const stage = stages.indexOf(waypoint) + 1;
    const description = (stage ? `${stageWord} ${stage}: ` : '') + waypoint.description;
    return { ...waypoint, name: `${code}-${index + 1}`, description };
  });
  if (solved) {
    const description = `Your own custom coordinates for the ${code} geocache`;
    named.push({ name: `${code}-USER-COORDS`, type: 'user-coords', point: solved, description });
  }

  return named.map(({ name, type, point, description }) => {
    const { label, gcType, symbol } = KINDS[type] ?? OTHER;
    return {
      name,
      location: locationText(point ?? HIDDEN),
      type,
      type_name: translate(label, languages),
      gc_type: gcType,
      sym: symbol,
      description,
    };
  });
}
