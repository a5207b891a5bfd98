import type { IconName } from '@/components/ui';
import type { LogType } from '@/contract/calls';
import type { ColorName } from '@/lib/theme';

interface LogLook {
  icon: IconName;
  color: ColorName;
}

export const OWN_LOOKS: Record<LogType, LogLook> = {
  found: { icon: 'happy-outline', color: 'accentInk' },
  dnf: { icon: 'sad-outline', color: 'warningInk' },
  comment: { icon: 'chatbubble-outline', color: 'inkSoft' },
};

const PORTAL_LOOKS = new Map<string, LogLook>([
  ['Found it', OWN_LOOKS.found],
  ['Attended', OWN_LOOKS.found],
  ["Didn't find it", OWN_LOOKS.dnf],
  ['Needs maintenance', { icon: 'build-outline', color: 'warningInk' }],
  ['Maintenance performed', { icon: 'build-outline', color: 'inkSoft' }],
  ['Temporarily unavailable', { icon: 'ban-outline', color: 'errorInk' }],
  ['Archived', { icon: 'ban-outline', color: 'errorInk' }],
]);

export const portalLogLook = (type: string) => PORTAL_LOOKS.get(type) ?? OWN_LOOKS.comment;
