import type { IconName } from '@/components/ui';
import { EVENT_TYPE } from '@/contract/listing';
import { PARKING_TYPE } from '@/lib/caches/cache';
import type { Tint } from '@/lib/theme';

interface TypeLook {
  icon: IconName;
  tint: Tint;
}

const TYPES = new Map<string, TypeLook>([
  ['Traditional', { icon: 'cube-outline', tint: 'moss' }],
  ['Multi', { icon: 'layers-outline', tint: 'ochre' }],
  ['Quiz', { icon: 'extension-puzzle-outline', tint: 'slate' }],
  ['Virtual', { icon: 'eye-outline', tint: 'plum' }],
  ['Webcam', { icon: 'videocam-outline', tint: 'slate' }],
  [EVENT_TYPE, { icon: 'people-outline', tint: 'plum' }],
  ['Moving', { icon: 'footsteps-outline', tint: 'ochre' }],
  ['Podcast', { icon: 'headset-outline', tint: 'plum' }],
  ['Own', { icon: 'person-outline', tint: 'moss' }],
  [PARKING_TYPE, { icon: 'car-outline', tint: 'stone' }],
]);

export function typeLook(type: string): TypeLook {
  return TYPES.get(type) ?? { icon: 'shapes-outline', tint: 'stone' };
}

export const STATUS_LABELS = { archived: 'Archived', disabled: 'Disabled' };
