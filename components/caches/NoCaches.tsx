import { router } from 'expo-router';

import { Signpost } from '@/components/ui';

export function NoCaches() {
  return (
    <Signpost
      icon="cube-outline"
      title="No caches saved – download some"
      body="Get them at home. Descriptions, hints and photos then work with no signal."
      actions={[
        {
          label: 'Download caches',
          icon: 'cloud-download-outline',
          onPress: () => router.navigate('/download'),
        },
      ]}
    />
  );
}
