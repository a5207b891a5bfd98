import { router } from 'expo-router';

import { Screen, Signpost } from '@/components/ui';

export function NotFoundScreen({ title = 'There is nothing at this address' }: { title?: string }) {
  return (
    <Screen title="Not found">
      <Signpost
        icon="trail-sign-outline"
        title={title}
        body="It may have been deleted, or the link may be wrong."
        actions={[{ label: 'Back to caches', onPress: () => router.dismissTo('/') }]}
      />
    </Screen>
  );
}
