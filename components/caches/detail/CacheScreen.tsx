import { router } from 'expo-router';
import { useEffect } from 'react';

import { DownloadStatus } from '@/components/download/DownloadStatus';
import { ImageGrid } from '@/components/images/ImageGrid';
import { PortalLogs } from '@/components/logs/PortalLogs';
import { Button, Column, Line, Screen, Section } from '@/components/ui';
import { isManual } from '@/lib/caches/cache';
import { download } from '@/lib/download/download';
import { useDownload } from '@/lib/download/useDownload';
import { useCacheImages } from '@/lib/images/hooks';
import { useLive } from '@/lib/navigation/hooks';
import { useRuntime } from '@/lib/runtimeContext';

import type { CacheProps } from '../withCache';
import { CacheFigures, CacheHeading } from './CacheHeading';
import { CacheMenu } from './CacheMenu';
import { Description } from './Description';
import { Facts } from './Facts';
import { Hint, Notes } from './Notes';
import { ReadinessNotice } from './ReadinessNotice';
import { Waypoints, Whereabouts } from './Whereabouts';

export function CacheScreen({ cache }: CacheProps) {
  const { code } = cache;
  const { images: imageQueue } = useRuntime();
  const live = useLive();
  const refresh = useDownload();
  const images = useCacheImages(code);
  useEffect(() => void imageQueue.checkCache(code), [imageQueue, code]);
  if (!images) return null;

  const isListed = !isManual(cache);
  const gallery = images.filter((image) => image.place === 'gallery' || image.isReplaced);
  const inline = images.filter((image) => image.place === 'description' && !image.isReplaced);
  const startRefresh = () =>
    refresh.start((runtime, control) =>
      download(runtime, { mode: 'refresh', codes: [code] }, control),
    );

  const footer = (
    <>
      <DownloadStatus download={refresh} />
      <Line wrap>
        {isListed && (
          <Button
            grow
            label="Logs"
            icon="chatbubbles-outline"
            onPress={() => router.navigate(`/cache/${code}/logs`)}
          />
        )}
        <Button
          grow
          kind="main"
          label="Navigate"
          icon="navigate"
          onPress={() => router.navigate(`/cache/${code}/compass`)}
        />
      </Line>
    </>
  );

  return (
    <Screen
      title={code}
      actions={<CacheMenu cache={cache} onRefresh={startRefresh} />}
      footer={footer}
    >
      <CacheHeading cache={cache} />
      <Column gap="sm">
        <ReadinessNotice code={code} images={images} />
        <Whereabouts cache={cache} live={live} />
        {isListed && <CacheFigures cache={cache} />}
      </Column>
      <Description cache={cache} images={inline} />
      {cache.hint ? <Hint hint={cache.hint} /> : null}
      <Waypoints cache={cache} live={live} />
      {gallery.length > 0 && (
        <Section title="Images">
          <ImageGrid images={gallery} />
        </Section>
      )}
      <Notes cache={cache} />
      {isListed && <Facts cache={cache} />}
      {isListed && <PortalLogs cache={cache} />}
    </Screen>
  );
}
