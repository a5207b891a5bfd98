import { useChangeSettings } from '@/components/settings/useChangeSettings';
import { Column, IconButton, Line, Notice, Text } from '@/components/ui';
import { useImageQueue } from '@/lib/images/hooks';
import { useSetting } from '@/lib/settings/useSetting';
import { formatCount } from '@/lib/text/format';

export function ImageQueueRow() {
  const { done, remaining, cannotSave } = useImageQueue((queue) => queue);
  const isPaused = useSetting('imagesPaused');
  const change = useChangeSettings();
  if (cannotSave) {
    return (
      <Notice
        tone="error"
        title="Images cannot be saved"
        body="The phone’s storage seems to be full. Free some space, then get the missing images. Nothing that was saved is lost."
      />
    );
  }
  if (!isPaused && remaining === 0) return null;
  return (
    <Line>
      <Column fill>
        <Text variant="label">{isPaused ? 'Images are paused' : 'Getting images'}</Text>
        <Text variant="support" color="inkSoft">
          {isPaused
            ? 'None are fetched until you resume.'
            : `${formatCount(done)} of ${formatCount(done + remaining)}, nearest caches first`}
        </Text>
      </Column>
      <IconButton
        label={isPaused ? 'Resume images' : 'Pause images'}
        icon={isPaused ? 'play' : 'pause'}
        onPress={() => change({ imagesPaused: !isPaused })}
      />
    </Line>
  );
}
