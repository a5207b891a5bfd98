import { saveManualCache } from '@/lib/caches/manualCaches';
import { HOME, image, listing, northOfHome, personal } from '@/test/support/listings';
import {
  fireEvent,
  press,
  renderApp,
  screen,
  flushUpdates,
  type,
  waitFor,
} from '@/test/support/renderApp';

const open = (traits, prepare) =>
  renderApp({ listings: [listing('OP0001', traits)], prepare, at: '/cache/OP0001' });

test('field report: a hint is hidden until tapped, then shown on two lines as it was typed', async () => {
  const hint = 'height < 1 m & left\nof gate [stage 2]';
  await open({ hint });
  expect(screen.queryByText(/height/)).toBeNull();
  await press('Show hint');
  expect(screen.getByText(/height/).props.children).toBe(hint);
  await press('ROT13', 'switch');
  expect(screen.getByText('urvtug < 1 z & yrsg bs tngr [stage 2]')).toBeTruthy();
});

test('a spoiler and its caption stay covered until tapped', async () => {
  await open({ images: [image('https://a.example/s', { isSpoiler: true, caption: 'Za rynną' })] });
  expect(screen.queryByLabelText(/Za rynną/)).toBeNull();
  await press('Tap to show. Spoiler');
  await press('Close image');
  expect(screen.getByText('Za rynną')).toBeTruthy();
});

test('on demand, a picture in the description loads on a tap, and links open in the browser', async () => {
  const url = 'https://a.example/plan.png';
  const withPlan = listing('OP0001', {
    descriptionHtml: `<img src="${url}" />`,
    images: [image(url, { place: 'description' })],
  });
  const phone = await open({}, async ({ app, save }) => {
    await app.settings.change({ imagesOnDemand: true });
    await save(withPlan);
  });
  const view = await screen.findByTestId('html-view');
  expect(view.props.html).toContain('Tap to load image');
  expect(view.props.html).not.toContain(url);
  expect(screen.getByText('1 image missing')).toBeTruthy();

  fireEvent(view, 'link', '#image-1');
  await waitFor(() => expect(view.props.html).toContain('<img src="data:image/png;base64,'));
  expect(await screen.findByText('Ready offline')).toBeTruthy();
  ['https://portal.example/', 'tel:112'].forEach((href) => fireEvent(view, 'link', href));
  expect(phone.linksOpened).toEqual(['https://portal.example/']);
});

test('waypoints have their own distance and can be the target, unless hidden', async () => {
  const waypoints = [
    { type: 'parking', label: 'Parking', description: '', point: northOfHome(-70) },
    { type: 'final', label: 'Final', description: '', point: null },
  ];
  await open({}, async ({ app, save }) => {
    await app.session.signIn();
    await save(
      listing('OP0001', {
        waypoints,
        personal: personal({ solved: northOfHome(820), notes: 'A=5' }),
      }),
    );
  });
  expect(await screen.findByRole('button', { name: /solved/ })).toHaveTextContent(/820 m/);
  expect(screen.getByText('A=5')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Final/ })).toBeNull();
  await press(/Parking/);
  expect(screen.getByTestId('compass-distance')).toHaveTextContent('70 m');
  await press('Back');
  await press('Navigate');
  expect(screen.getByTestId('compass-distance')).toHaveTextContent('820 m');
});

test('a note is saved as it is typed, and one past the limit is not left without a question', async () => {
  const phone = await open();
  await type('Private note', 'A=5');
  await type('Private note', 'x'.repeat(20_001));
  expect(screen.getByText(/Not saved.*the limit is 20,000/)).toBeTruthy();
  expect(phone.rows('own_marks')).toMatchObject([{ private_note: 'A=5' }]);
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeTruthy();
});

test('the menu refreshes the cache, and deletes it after asking', async () => {
  const phone = await open();
  phone.portal.offer(listing('OP0001', { name: 'Nowa nazwa' }));
  await press('Menu');
  await press('Refresh');
  expect(await screen.findByRole('heading', { name: 'Nowa nazwa' })).toBeTruthy();
  for (const step of ['Menu', 'Delete', 'Delete cache']) await press(step);
  expect(await screen.findByText('No caches saved – download some')).toBeTruthy();
});

test.each(['dd', 'ddm', 'dms'])(
  'field report: saved untouched in %s, a manual cache does not move',
  async (coordFormat) => {
    const points = [
      { lat: 51.5, lon: -0.125 },
      { lat: HOME.lat + 1.234e-7, lon: 21.00000049 },
    ];
    const phone = await renderApp({
      async prepare({ app }) {
        await app.settings.change({ coordFormat });
        for (const point of points) {
          await saveManualCache(app.db, {
            ...point,
            name: 'Etap',
            type: 'Multi',
            description: '<b>a</b>',
          });
        }
      },
    });
    for (const code of [/MY0001/, /MY0002/]) {
      for (const step of [code, 'Menu', 'Edit', 'Save cache']) await press(step);
      expect(await screen.findByText('<b>a</b>')).toBeTruthy();
      await press('Back');
    }
    await flushUpdates();
    expect(phone.rows('caches')).toMatchObject(points);
  },
);
