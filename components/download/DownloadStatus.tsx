import { SignInButton } from '@/components/session/SignInButton';
import { Button, Column, Line, Notice, ProgressBar, Text, useAsk } from '@/components/ui';
import { failedWith } from '@/contract/failure';
import { describeSkipped, notOnPortal } from '@/lib/download/codeList';
import type { DownloadReport } from '@/lib/download/downloadForm';
import type { Download } from '@/lib/download/useDownload';
import { reasonOf } from '@/lib/text/errors';
import { formatCount, plural } from '@/lib/text/format';

const SKIPPED_IN_PLACE = 3;

interface ReportProps {
  report: DownloadReport;
  onDismiss: () => void;
  onSearch?: (pattern: string) => void;
}

function Report({ report, onDismiss, onSearch }: ReportProps) {
  const ask = useAsk();
  const { added, updated, widerPattern } = report;
  const skipped = [...(report.skipped ?? []), ...report.missing.map(notOnPortal)].map(
    describeSkipped,
  );
  const isEmpty = added + updated === 0;
  const lines = [
    report.place && `Around ${report.place}.`,
    report.more && `The portal had more caches than were stored. ${report.moreAdvice ?? ''}`,
    isEmpty && skipped.length === 0 && 'The portal found no such caches.',
    ...skipped.slice(0, SKIPPED_IN_PLACE),
  ];
  const showSkipped = () =>
    ask('Left out', () => (
      <Text variant="support" selectable>
        {skipped.join('\n')}
      </Text>
    ));
  return (
    <Notice
      tone={isEmpty || skipped.length > 0 ? 'warning' : 'accent'}
      title={`${formatCount(added)} new, ${formatCount(updated)} updated`}
      body={lines.filter(Boolean).join('\n')}
      onDismiss={onDismiss}
    >
      {skipped.length > SKIPPED_IN_PLACE && (
        <Button
          label={`See all ${formatCount(skipped.length)} left out`}
          onPress={() => void showSkipped()}
        />
      )}
      {widerPattern !== undefined && (
        <Button label={`Search for ${widerPattern}`} onPress={() => onSearch?.(widerPattern)} />
      )}
    </Notice>
  );
}

/** A download's progress while it runs, then how it ended. */
export function DownloadStatus({
  download,
  onSearch,
}: { download: Download } & Pick<ReportProps, 'onSearch'>) {
  const { progress, report, error, dismiss } = download;
  if (download.isRunning) {
    const { done = 0, total = 0 } = progress ?? {};
    return (
      <Line gap="lg">
        <Column fill gap="sm" aria-live="polite">
          <Text variant="label">
            {progress ? `${formatCount(done)} of ${plural(total, 'cache')}` : 'Searching…'}
          </Text>
          <ProgressBar label="Download progress" done={done} total={total} />
        </Column>
        <Button label="Cancel" onPress={download.cancel} />
      </Line>
    );
  }
  if (download.wasCancelled)
    return <Notice tone="neutral" title="Download cancelled" onDismiss={dismiss} />;
  if (error) {
    return (
      <Notice tone="error" title="Download failed" body={reasonOf(error)} onDismiss={dismiss}>
        {failedWith(error, 'signInExpired') && <SignInButton onSignedIn={dismiss} />}
      </Notice>
    );
  }
  return report && <Report report={report} onDismiss={dismiss} onSearch={onSearch} />;
}
