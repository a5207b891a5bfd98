import { Notice } from '@/components/ui';
import { LIMITS } from '@/contract/limits';
import { useMissingImages, useReadiness } from '@/lib/images/hooks';
import type { CacheImage } from '@/lib/images/image';
import { describeGap } from '@/lib/images/readiness';
import { useOnline } from '@/lib/portal/useOnline';
import { formatBytes } from '@/lib/text/format';

export function ReadinessNotice({ code, images }: { code: string; images: CacheImage[] }) {
  const gap = useReadiness()?.gaps[code];
  const isOnline = useOnline();
  const { load } = useMissingImages();
  if (!gap) return null;

  const missing = images.filter((image) => !image.fileName && image.problem !== 'tooLarge');
  const body = [
    gap.waiting > 0 &&
      (isOnline ? 'Get them before you lose the signal.' : 'They need a connection.'),
    gap.unreachable > 0 && 'A picture’s site did not answer. Try again later.',
    gap.dead > 0 && 'The site that held the picture no longer gives it out.',
    gap.tooLarge > 0 && `An image may take up to ${formatBytes(LIMITS.imageBytes)}.`,
    gap.cut > 0 && `Only the first ${formatBytes(LIMITS.listingHtmlBytes)} of it were saved.`,
  ];
  const canGet = isOnline && missing.length > 0;
  return (
    <Notice
      tone="warning"
      title={describeGap(gap)}
      body={body.filter(Boolean).join(' ')}
      action={canGet ? { label: 'Get missing images', onPress: () => load(missing) } : undefined}
    />
  );
}
