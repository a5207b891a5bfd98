import { useKeepAwake } from 'expo-keep-awake';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';

import { HintText } from '@/components/caches/HintText';
import type { CacheProps } from '@/components/caches/withCache';
import { ImageGrid } from '@/components/images/ImageGrid';
import { Button, Icon, IconButton, Line, Rows, Screen, useAsk } from '@/components/ui';
import { isManual } from '@/lib/caches/cache';
import { targetsOf } from '@/lib/caches/targets';
import { useCacheImages } from '@/lib/images/hooks';

import { Instruments } from './Instruments';
import { TargetRow } from './TargetRow';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function useSpoilers(code: string) {
  const spoilers = useCacheImages(code)?.filter((image) => image.isSpoiler) ?? [];
  return spoilers.filter((image) => image === spoilers.find(({ url }) => url === image.url));
}

function Spoilers({ code }: { code: string }) {
  return <ImageGrid images={useSpoilers(code)} columns={1} uncovered />;
}

export function CompassScreen({ cache }: CacheProps) {
  const { code, hint } = cache;
  const ask = useAsk();
  const chosen = useLocalSearchParams<{ target?: string }>().target;
  const hasSpoilers = useSpoilers(code).length > 0;
  const isFocused = useIsFocused();
  const targets = targetsOf(cache);
  const target = targets.find(({ id, point }) => id === chosen && point) ?? targets[0];

  async function chooseTarget() {
    const id = await ask<string>('Navigate to', (answer) => (
      <Rows>
        {targets.map((each) => (
          <TargetRow
            key={each.id}
            target={each}
            end={each === target && <Icon name="checkmark" color="accentInk" />}
            onPress={() => answer(each.id)}
          />
        ))}
      </Rows>
    ));
    if (id) router.setParams({ target: id });
  }

  const footer = !isManual(cache) && (
    <Line wrap>
      {hint ? (
        <Button
          grow
          label="Hint"
          icon="bulb-outline"
          onPress={() => void ask('Hint', () => <HintText hint={hint} />)}
        />
      ) : null}
      {hasSpoilers && (
        <Button
          grow
          label="Spoilers"
          icon="image-outline"
          onPress={() => void ask('Spoilers', () => <Spoilers code={code} />)}
        />
      )}
      <Button
        grow
        kind="soft"
        label="Log"
        icon="create-outline"
        onPress={() => router.navigate(`/cache/${code}/new-log`)}
      />
    </Line>
  );

  const hasChoice = targets.length > 1;
  return (
    <Screen
      title={cache.name}
      subtitle={hasChoice ? `${code} · ${target?.label}` : code}
      actions={
        hasChoice && (
          <IconButton
            label="Choose target"
            icon="flag-outline"
            onPress={() => void chooseTarget()}
          />
        )
      }
      footer={footer}
    >
      {isFocused && <KeepAwake />}
      <Instruments target={target?.point ?? cache} />
    </Screen>
  );
}
