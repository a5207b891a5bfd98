import { addLog } from '@/lib/logs/ownLogs';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { draft, HOME, listing } from '@/test/support/listings';
import { press, renderApp, screen, type } from '@/test/support/renderApp';

test('settings are stored as they change, and the coordinate format applies elsewhere', async () => {
  const phone = await renderApp({ listings: [listing('OP0001', HOME)], at: '/settings' });
  for (let taps = 0; taps < 6; taps++) await press('Fewer recent logs');
  await type('Log template', 'TFTC {count}');
  await press(/Decimal degrees/, 'radio');
  expect(JSON.parse(phone.preferences.items.get('settings'))).toMatchObject({
    recentLogCount: 1,
    logTemplate: 'TFTC {count}',
    coordFormat: 'dd',
  });
  await press('Caches', 'tab');
  await press(/^OP0001/);
  expect(await screen.findByText('52.245000, 21.012000')).toBeTruthy();
});

test('clearing all data asks first, and names the unsent logs', async () => {
  const phone = await renderApp({
    prepare: ({ app }) => addLog(app.db, draft('OP0001'), null),
    at: '/settings',
  });
  await type('Log template', 'Mój');
  await press('Clear all data');
  expect(screen.getByText(/1 unsent log will be lost: Skrzynka OP0001/)).toBeTruthy();
  await press('Cancel');
  expect(phone.rows('own_logs')).toHaveLength(1);

  await press('Clear all data');
  await press('Clear everything');
  await screen.findByText('All data was cleared');
  expect(phone.rows('own_logs')).toEqual([]);
  expect(screen.getByLabelText('Log template')).toHaveDisplayValue(DEFAULT_SETTINGS.logTemplate);
});
