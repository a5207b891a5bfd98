import type { CacheProps } from '@/components/caches/withCache';
import { ImageGrid } from '@/components/images/ImageGrid';
import { Column, Icon, Line, Rows, Section, Text } from '@/components/ui';
import type { PortalLog } from '@/contract/listing';
import { useCacheImages } from '@/lib/images/hooks';
import type { CacheImage } from '@/lib/images/image';
import { formatDay } from '@/lib/text/days';
import { SPACE } from '@/lib/theme';

import { portalLogLook } from './logLook';

function Entry({ log, images }: { log: PortalLog; images: CacheImage[] }) {
  const { icon, color } = portalLogLook(log.type);
  return (
    <Column gap="sm" style={{ padding: SPACE.lg }}>
      <Line gap="md" accessible>
        <Icon name={icon} size={26} color={color} />
        <Column fill>
          <Text variant="label">{log.authorName}</Text>
          <Text variant="meta" color="inkSoft">
            <Text variant="tag" color={color}>
              {log.type}
            </Text>
            {` · ${formatDay(log.date)}`}
          </Text>
        </Column>
      </Line>
      {log.text !== '' && (
        <Text variant="support" selectable>
          {log.text}
        </Text>
      )}
      {images.length > 0 && <ImageGrid images={images} />}
    </Column>
  );
}

export function PortalLogs({ cache }: CacheProps) {
  const images = useCacheImages(cache.code) ?? [];
  return (
    <Section title="Recent logs">
      {cache.logs.length === 0 ? (
        <Text variant="support" color="inkSoft">
          Nobody had logged this cache when it was downloaded.
        </Text>
      ) : (
        <Rows>
          {cache.logs.map((log) => (
            <Entry key={log.id} log={log} images={images.filter(({ logId }) => logId === log.id)} />
          ))}
        </Rows>
      )}
    </Section>
  );
}
