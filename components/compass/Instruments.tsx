import { useStore } from 'zustand';

import { Column, FigureTiles, Notice, Signpost, Text } from '@/components/ui';
import type { NoticeProps } from '@/components/ui/Notice';
import type { Point } from '@/contract/listing';
import { formatCoordinates } from '@/lib/geo';
import { guide } from '@/lib/navigation/guidance';
import { useHeadingState, useLiveHeading, useLivePosition } from '@/lib/navigation/hooks';
import { useSetting } from '@/lib/settings/useSetting';
import { formatTime } from '@/lib/text/days';
import { formatBearing, formatDistance } from '@/lib/text/format';

import { Dial } from './Dial';
import { useLocationHelp } from './useLocationHelp';

const HEADING_NOTICES: Partial<Record<string, NoticeProps>> = {
  course: {
    tone: 'neutral',
    icon: 'speedometer-outline',
    title: 'Using your GPS course',
    body: 'Point the top of the phone the way you are moving.',
  },
  none: {
    tone: 'neutral',
    icon: 'arrow-up-circle-outline',
    title: 'North is up',
    body: 'There is no compass reading. Start walking, and the arrow will follow your course.',
  },
  disturbed: {
    tone: 'warning',
    icon: 'infinite-outline',
    title: 'Calibrate the compass',
    body: 'Step away from metal and magnets, then move the phone in a figure of eight.',
  },
};

function HeadingNotice() {
  const notice = useHeadingState(
    ({ source, needsCalibration }) => HEADING_NOTICES[needsCalibration ? 'disturbed' : source],
  );
  return notice && <Notice {...notice} />;
}

export function Instruments({ target }: { target: Point }) {
  const { access, fix, isOld } = useStore(useLivePosition('best'));
  const heading = useLiveHeading('interpolated');
  const format = useSetting('coordFormat');
  const help = useLocationHelp(access);

  if (help)
    return <Signpost tone="warning" icon="location-outline" {...help} actions={[help.action]} />;
  if (!fix) {
    return (
      <Signpost
        title="Waiting for a GPS fix"
        body="It comes fastest under open sky. With no mobile signal, the first one can take a minute."
      />
    );
  }

  const guidance = guide(fix, target);
  return (
    <>
      <Column align="center">
        <Text variant="hero" color={isOld ? 'inkFaint' : 'ink'} testID="compass-distance">
          {formatDistance(guidance.meters)}
        </Text>
        <Text variant="meta" color="inkSoft" mono center selectable>
          {formatCoordinates(target, format)}
        </Text>
      </Column>
      <Dial guidance={guidance} heading={heading} isOld={isOld} />
      <Column gap="sm">
        {isOld ? (
          <Notice
            tone="warning"
            icon="time-outline"
            title="Old GPS fix"
            body={`This is the way from where you were at ${formatTime(new Date(fix.time))}. Move to open sky.`}
          />
        ) : (
          <HeadingNotice />
        )}
        <FigureTiles
          tiles={[
            { label: 'Bearing', value: formatBearing(guidance.bearing) },
            {
              label: 'GPS accuracy',
              value: fix.accuracy === null ? 'Unknown' : `± ${formatDistance(fix.accuracy)}`,
            },
          ]}
        />
      </Column>
    </>
  );
}
