import { Button, Card, Line, Section, Tag, Text, useAttempt } from '@/components/ui';
import { useRuntime } from '@/lib/runtimeContext';
import { dayOf, formatDay } from '@/lib/text/days';

import type { CacheProps } from '../withCache';

export function Facts({ cache }: CacheProps) {
  const { browser } = useRuntime().services;
  const attempt = useAttempt();
  const { url, attributes } = cache;
  const facts = {
    'Last found': cache.lastFoundAt ? formatDay(cache.lastFoundAt) : 'Not yet',
    Recommendations: String(cache.recommendations ?? 0),
    Downloaded: formatDay(dayOf(new Date(cache.updatedAt))),
  };
  return (
    <Section title="About this cache">
      <Card>
        {attributes.length > 0 && (
          <Line wrap>
            {attributes.map((attribute, index) => (
              <Tag key={index} label={attribute} />
            ))}
          </Line>
        )}
        {Object.entries(facts).map(([label, value]) => (
          <Line key={label} wrap accessible style={{ justifyContent: 'space-between' }}>
            <Text variant="support" color="inkSoft">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </Line>
        ))}
        {url !== null && (
          <Button
            label="Open on the portal"
            icon="open-outline"
            onPress={() => attempt(() => browser.open(url))}
          />
        )}
      </Card>
    </Section>
  );
}
