import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ImageViewer } from '@/components/images/ImageViewer';
import { Card, Section, Text, useAttempt } from '@/components/ui';
import { isManual } from '@/lib/caches/cache';
import { linkedImageId, renderDescriptionBody } from '@/lib/description/descriptionBody';
import { descriptionPage } from '@/lib/description/descriptionPage';
import { useEmbeddedImages } from '@/lib/description/useEmbeddedImages';
import { useMissingImages } from '@/lib/images/hooks';
import type { CacheImage } from '@/lib/images/image';
import { useRuntime } from '@/lib/runtimeContext';
import { usePalette } from '@/lib/theme';

import type { CacheProps } from '../withCache';

type Props = CacheProps & { images: CacheImage[] };

const HEIGHT_UNTIL_MEASURED = 120;

function HtmlDescription({ cache, images }: Props) {
  const { HtmlView, browser } = useRuntime().services;
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const attempt = useAttempt();
  const missing = useMissingImages();
  const embedded = useEmbeddedImages(cache.description, images);
  const [height, setHeight] = useState(HEIGHT_UNTIL_MEASURED);
  const [opened, setOpened] = useState<CacheImage>();
  if (!embedded) return null;

  function follow(href: string) {
    const image = images.find(({ fileId }) => fileId === linkedImageId(href));
    if (image?.fileName) setOpened(image);
    else if (image) missing.load([image]);
    else if (/^https?:\/\//.test(href)) attempt(() => browser.open(href));
  }

  const body = renderDescriptionBody(cache.description, images, embedded, missing.textFor);
  return (
    <>
      <HtmlView
        label="Description"
        html={descriptionPage(
          `${body}<footer>${cache.attributionHtml}</footer>`,
          palette,
          fontScale,
        )}
        height={height}
        onContentHeight={setHeight}
        onLink={follow}
      />
      {opened && (
        <ImageViewer images={[opened]} first={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}

export function Description({ cache, images }: Props) {
  if (isManual(cache) && !cache.description.trim()) return null;
  return (
    <Section title="Description">
      <Card>
        {cache.shortDescription ? <Text variant="strong">{cache.shortDescription}</Text> : null}
        {isManual(cache) ? (
          <Text selectable>{cache.description}</Text>
        ) : (
          <HtmlDescription cache={cache} images={images} />
        )}
      </Card>
    </Section>
  );
}
