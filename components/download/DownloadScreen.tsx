import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { TabScreen } from '@/components/shell/TabScreen';
import { Button, Notice, Segments } from '@/components/ui';
import { downloadFromForm, EMPTY_FORM } from '@/lib/download/downloadForm';
import { useDownload } from '@/lib/download/useDownload';
import { useOnline } from '@/lib/portal/useOnline';
import { useSession } from '@/lib/session/useSession';

import { DownloadStatus } from './DownloadStatus';
import { MODE_FIELDS } from './ModeFields';
import { OnThisPhone } from './OnThisPhone';

const MODES = [
  { value: 'codes', label: 'Code', icon: 'barcode-outline' },
  { value: 'name', label: 'Name', icon: 'text-outline' },
  { value: 'nearby', label: 'Nearby', icon: 'radio-outline' },
  { value: 'watchlist', label: 'Watchlist', icon: 'bookmark-outline' },
] as const;

export function DownloadScreen() {
  const { control, handleSubmit, setValue, clearErrors } = useForm({ defaultValues: EMPTY_FORM });
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  const isOnline = useOnline();
  const isSignedIn = useSession().status === 'signedIn';
  const download = useDownload();
  const { isRunning, dismiss } = download;
  const Fields = MODE_FIELDS[mode];

  // The last result gives up its room to the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => isRunning || dismiss());
    return () => subscription.remove();
  }, [isRunning, dismiss]);

  const submit = handleSubmit((form) => {
    Keyboard.dismiss();
    download.start((runtime, control) => downloadFromForm(runtime, form, control));
  });

  function switchMode(next: typeof mode) {
    clearErrors();
    setMode(next);
    if (!isRunning) dismiss();
  }

  function searchFor(pattern: string) {
    setMode('name');
    setValue('pattern', pattern);
    void submit();
  }

  const footer = (
    <>
      <DownloadStatus download={download} onSearch={searchFor} />
      {!isRunning && (
        <Button
          kind="main"
          label="Download"
          icon="cloud-download-outline"
          disabled={!isOnline || (mode === 'watchlist' && !isSignedIn)}
          onPress={() => void submit()}
        />
      )}
    </>
  );

  return (
    <TabScreen title="Download" footer={footer}>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title="You are offline"
          body="Downloading needs a connection. Your saved caches still work."
        />
      )}
      <Segments label="Download by" options={MODES} value={mode} onChange={switchMode} />
      <Fields control={control} />
      <OnThisPhone download={download} />
    </TabScreen>
  );
}
