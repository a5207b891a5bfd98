import Constants from 'expo-constants';
import { useState } from 'react';

import { AccountCard } from '@/components/session/AccountCard';
import { TabScreen } from '@/components/shell/TabScreen';
import { AutosavedField, Section, Text } from '@/components/ui';
import { useRuntime } from '@/lib/runtimeContext';

import { ClearDataRow } from './ClearDataRow';
import { DownloadSettings } from './DownloadSettings';
import { FormatChoice } from './FormatChoice';

export function SettingsScreen() {
  const { settings } = useRuntime();
  const [timesCleared, setTimesCleared] = useState(0);
  return (
    <TabScreen title="Settings">
      <AccountCard />
      <Section title="Downloads">
        <DownloadSettings />
      </Section>
      <Section title="Log template">
        <AutosavedField
          key={timesCleared}
          label="Log template"
          hideLabel
          help="A new log starts with this text. {date} and {time} are filled in, and {count} becomes the number of the find."
          initial={settings.store.getState().logTemplate}
          save={(logTemplate) => settings.change({ logTemplate })}
        />
      </Section>
      <Section title="Coordinate format">
        <FormatChoice />
      </Section>
      <Section title="Your data">
        <ClearDataRow onCleared={() => setTimesCleared(timesCleared + 1)} />
      </Section>
      <Text variant="meta" color="inkFaint" center>
        Hollowlog {Constants.expoConfig?.version} is free and has no ads.{'\n'}
        Barlow Condensed © 2017 The Barlow Project Authors, under the SIL Open Font License 1.1.
      </Text>
    </TabScreen>
  );
}
