import { router } from 'expo-router';
import StarRating from 'react-native-star-rating-widget';

import { writeLogAutosave } from '@/lib/logs/logAutosave';
import { addLog } from '@/lib/logs/ownLogs';
import { draft, listing } from '@/test/support/listings';
import {
  act,
  fireEvent,
  press,
  renderApp,
  screen,
  flushUpdates,
  type,
} from '@/test/support/renderApp';

const BARTEK = { id: 'id-bartek', name: 'bartek' };

function open(at, ...logs) {
  return renderApp({
    at,
    listings: [listing('OP0001', { requiresPassword: true })],
    async prepare({ app, portal }) {
      await app.session.signIn();
      await app.settings.change({ logTemplate: '#{count} on {date}' });
      for (const { author = portal.account, ...log } of logs) await addLog(app.db, log, author);
    },
  });
}

async function pickDate(date) {
  await press(/^\d+ \w+ \d{4}$/);
  fireEvent(screen.getByTestId('date-picker'), 'done', date);
  await flushUpdates();
}

test('the template counts this find, and follows date and type until the text is changed', async () => {
  await open('/cache/OP0001/new-log', draft('OP0002'));
  await pickDate(new Date(2026, 5, 14, 0, 30));
  expect(screen.getByLabelText('Log text')).toHaveDisplayValue('#43 on 14 Jun 2026');
  await press("Didn't find", 'radio');
  expect(screen.getByLabelText('Log text')).toHaveDisplayValue('#42 on 14 Jun 2026');
  expect(screen.queryByLabelText(/Rating|password|Recommend/)).toBeNull();

  await type('Log text', 'Mój tekst');
  await pickDate(new Date(2999, 0, 1));
  expect(screen.getByText('A log cannot be dated in the future.')).toBeTruthy();
  await press('Found it', 'radio');
  expect(screen.getByLabelText('Log text')).toHaveDisplayValue('Mój tekst');
});

test('typed text is not lost to going back, and a double tap saves one draft', async () => {
  const phone = await open('/cache/OP0001/new-log');
  await type('Log text', 'Długa opowieść');
  act(() => router.back());
  await press('Keep editing');
  const save = screen.getByRole('button', { name: 'Save draft' });
  [save, save].forEach((button) => fireEvent.press(button));
  expect(await screen.findByLabelText('My logs, 1 waiting')).toBeTruthy();
  expect(phone.rows('own_logs')).toMatchObject([
    { text: 'Długa opowieść', state: 'draft', account_name: 'ala' },
  ]);
});

test.each([
  [7, 'Rating: 5 of 5'],
  [-2, 'Rating (optional)'],
])('a drag to star %d is clamped to the rating range', async (draggedRating, expectedLabel) => {
  await open('/cache/OP0001/new-log');
  fireEvent(screen.UNSAFE_getByType(StarRating), 'change', draggedRating);
  await flushUpdates();
  expect(screen.getByText(expectedLabel)).toBeTruthy();
});

describe('autosave of a new log', () => {
  async function typeNewLog() {
    const phone = await open('/cache/OP0001/new-log');
    await type('Log text', 'Długa opowieść');
    return phone;
  }

  test('stores the text as it is typed', async () => {
    const phone = await typeNewLog();
    const [row] = phone.rows('log_autosaves');
    expect(JSON.parse(row.entry_json)).toMatchObject({ type: 'found', text: 'Długa opowieść' });
  });

  test('is restored after a restart', async () => {
    await renderApp({
      at: '/cache/OP0001/new-log',
      listings: [listing('OP0001')],
      prepare: ({ app }) =>
        writeLogAutosave(app.db, 'OP0001', draft('OP0001', { text: 'Początek' })),
    });
    expect(await screen.findByLabelText('Log text')).toHaveDisplayValue('Początek');
  });

  test('is deleted when the draft is saved', async () => {
    const phone = await typeNewLog();
    await press('Save draft');
    expect(phone.rows('log_autosaves')).toEqual([]);
  });

  test('is deleted when the user discards the text', async () => {
    const phone = await typeNewLog();
    act(() => router.back());
    await press('Discard');
    expect(phone.rows('log_autosaves')).toEqual([]);
  });
});

test('a save that fails says so and keeps the text', async () => {
  const phone = await open('/cache/OP0001/new-log');
  await type('Log text', 'Długa opowieść');
  phone.onStep = (_, sql) =>
    sql.includes('INTO own_logs') && Promise.reject(new Error('database or disk is full'));
  await press('Save draft');
  expect(screen.getByText(/storage is full/)).toBeTruthy();
  phone.onStep = () => {};
  await press('Save draft');
  expect(phone.rows('own_logs')).toMatchObject([{ text: 'Długa opowieść' }]);
});

test('a refused recommendation can be sent without it', async () => {
  const { portal } = await open('/logs', draft('OP0001', { recommend: true, rating: 5 }));
  portal.answers.submitLog = ({ recommend }) =>
    recommend
      ? { accepted: false, message: 'None left.', rejectedField: 'recommend' }
      : { accepted: true, portalLogId: '1' };
  await press('Sync all');
  expect(await screen.findByText('None left.')).toBeTruthy();
  await press('Send without recommendation');
  expect(await screen.findByText('Sent')).toBeTruthy();
  expect(portal.callsTo('submitLog').at(-1)).toMatchObject({ recommend: false, rating: 5 });
});

test('another account’s drafts are sent only after asking, and a sent log is deleted only here', async () => {
  const phone = await open('/logs', draft('OP0001'), draft('OP0002', { author: BARTEK }));
  await press('Sync all');
  expect(screen.getByText(/bartek wrote 1 log/)).toBeTruthy();
  await press('Send only my own');
  await screen.findByText('1 log sent');
  await press('Delete log for Skrzynka OP0001');
  expect(screen.getByText(/stays on the portal/)).toBeTruthy();
  await press('Delete log');
  expect(phone.rows('own_logs')).toMatchObject([{ cache_code: 'OP0002', state: 'draft' }]);
});
