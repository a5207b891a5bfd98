import { Failure } from '@/contract/failure';
import { markFound } from '@/lib/caches/marks';
import { readCache } from '@/lib/caches/readCaches';
import { addLog } from '@/lib/logs/ownLogs';
import { draft, HOME, listing, personal } from '@/test/support/listings';
import { setup } from '@/test/support/setup';

const statusOf = (phone) => phone.app.session.store.getState().status;

async function signedIn() {
  const phone = await setup();
  await phone.app.session.signIn();
  return phone;
}

test('a session lives in the secure store alone, and survives an offline restart', async () => {
  const phone = await signedIn();
  phone.setOnline(false);
  phone.portal.calls.length = 0;
  await phone.start();
  expect(phone.app.session.store.getState()).toMatchObject({
    account: { name: 'ala' },
    portalToken: 'token',
  });
  expect(phone.portal.calls).toEqual([]);
  expect(JSON.stringify([phone.dump(), [...phone.preferences.items]])).not.toContain('token');
});

test.each([null, 'hollowlog://oauth?error=access_denied&oauth_token=a'])(
  'closing or declining (%s) is no error',
  async (returnedTo) => {
    const phone = await setup();
    phone.authorize = async () => returnedTo;
    await phone.app.session.signIn();
    expect([statusOf(phone), phone.portal.callsTo('finishSignIn')]).toEqual(['signedOut', []]);
  },
);

test('a refused token is dropped, and downloads go on signed out', async () => {
  const phone = await signedIn();
  phone.portal.answers.getWatchlist = () => Promise.reject(new Failure('signInExpired'));
  await expect(phone.download({ mode: 'watchlist' })).rejects.toThrow('Sign in again');
  expect(statusOf(phone)).toBe('expired');
  expect(phone.secrets.items.get('session')).not.toContain('token');
  expect(await phone.save(listing('OP0001'))).toMatchObject({ added: 1 });
  expect(phone.portal.calls.at(-1)).toMatchObject({ isSignedIn: false });
});

test('signing out needs the server to let go too, and keeps caches and drafts', async () => {
  const phone = await signedIn();
  await phone.save(listing('OP0001'));
  await addLog(phone.app.db, draft('OP0001'), phone.portal.account);
  const before = phone.dump();
  phone.setOnline(false);
  await expect(phone.app.session.signOut()).rejects.toThrow('offline');
  expect(statusOf(phone)).toBe('signedIn');

  phone.setOnline(true);
  await phone.app.session.signOut();
  expect([phone.secrets.items.size, phone.portal.identity]).toEqual([0, null]);
  expect(phone.portal.callsTo('signOut')).toHaveLength(1);
  expect(phone.dump()).toEqual(before);
});

test('portal marks wait for their account, and go when another signs in', async () => {
  const phone = await signedIn();
  const { db, session } = phone.app;
  const marks = personal({ notes: 'A=5', solved: HOME, isFound: true, isWatched: true });
  await phone.save(listing('OP0001', { personal: marks }), listing('OP0002'));
  await markFound(db, 'OP0002', true);
  await session.signOut().then(session.signIn);
  expect(await readCache(db, 'OP0001')).toMatchObject({ portalNotes: 'A=5' });

  phone.portal.account = { id: 'id-bartek', name: 'bartek', findCount: 0 };
  await session.signOut().then(session.signIn);
  expect(await readCache(db, 'OP0001')).toMatchObject({
    portalNotes: null,
    solved: null,
    isFound: false,
    isWatched: false,
  });
  expect(await readCache(db, 'OP0002')).toMatchObject({ isFound: true });
});
