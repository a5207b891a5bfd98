import { Image } from 'expo-image';

import { image, listing } from '@/test/support/listings';
import { act, press, renderApp, screen } from '@/test/support/renderApp';

test.each([
  { width: 800, height: 600 },
  { width: 0, height: 0 },
])('the viewer shows an image that loads with size %j', async (source) => {
  const images = [image('https://a.example/plan.png', { caption: 'Plan' })];
  await renderApp({ at: '/cache/OP0001', listings: [listing('OP0001', { images })] });
  await press(/Plan/);
  const viewerImage = screen.UNSAFE_getAllByType(Image).at(-1);
  act(() => viewerImage.props.onLoad({ source }));
  expect(viewerImage.find((node) => typeof node.type === 'string')).toBeVisible();
});
