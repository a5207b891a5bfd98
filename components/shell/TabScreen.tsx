import { MyLogsButton } from '@/components/logs/MyLogsButton';
import { Screen, type ScreenProps } from '@/components/ui/Screen';

/** One of the main screens. Each leads to My logs. */
export function TabScreen({ actions, ...screen }: ScreenProps) {
  const withMyLogs = (
    <>
      {actions}
      <MyLogsButton />
    </>
  );
  return <Screen isTab actions={withMyLogs} {...screen} />;
}
