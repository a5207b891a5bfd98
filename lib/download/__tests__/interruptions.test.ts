import fc from 'fast-check';

import { Failure } from '@/contract/failure';
import { readPrivateNote, savePrivateNote } from '@/lib/caches/marks';
import { readCache } from '@/lib/caches/readCaches';
import { readCacheImages } from '@/lib/images/imageLists';
import { readReadiness } from '@/lib/images/readiness';
import { image, listing, manyListings, pictureAt } from '@/test/support/listings';
import { gate, setup } from '@/test/support/setup';

/** Every part of a listing names its edition, so a mix of two would show. */
const edition = (name) =>
  manyListings(12, (index) => ({
    name,
    descriptionHtml: name,
    logs: [0, 1].map((id) => ({
      id: `${id}`,
      type: 'Comment',
      authorName: 'a',
      date: '2026-01-01',
      text: name,
    })),
    images: [
      image(`https://a.example/${index}-${name}.png`),
      image(`https://b.example/${index}-${name}.png`, { place: 'description' }),
      image('https://b.example/shared.png'),
    ],
  }));

/** Runs a download or a refresh, and interrupts it at the given step. Gives how many it took. */
async function interrupted(job, how, atStep) {
  const phone = await setup(listing('OPZZZZ'), ...(job === 'refresh' ? edition('old') : []));
  const noted = job === 'refresh' ? 'OP0001' : 'OPZZZZ';
  await savePrivateNote(phone.app.db, noted, 'moja notatka');

  const killed = gate();
  let steps = 0;
  phone.onStep = (kind) => {
    if (steps++ < atStep) return;
    if (how === 'stopping the app') return killed.open(phone.kill());
    phone.setOnline(false);
    if (kind === 'call' || kind === 'image') throw new Failure('connectionLost');
  };
  await Promise.race([phone.save(...edition('new')).catch(() => {}), killed.opened]);
  phone.kill();
  phone.onStep = () => {};
  return { phone, noted, steps };
}

async function expectSound(phone) {
  const { db } = phone.app;
  const { gaps } = await readReadiness(db);
  const stored = phone.rows('caches').filter(({ code }) => code !== 'OPZZZZ');
  const expected = stored.length > 0 ? edition(stored[0].name) : [];
  expect(stored).toHaveLength(expected.length);

  for (const { code, name, logs, images } of expected) {
    expect(await readCache(db, code)).toMatchObject({ name, description: name, logs });
    const current = (await readCacheImages(db, code)).filter((each) => !each.isReplaced);
    expect(current).toMatchObject(images);
    expect(code in gaps).toBe(current.some((each) => !each.fileName));
  }
  const saved = phone.rows('image_files').filter((file) => file.file_name);
  for (const file of saved) {
    expect(await phone.files.base64(file.file_name)).toBe(pictureAt(file.url).toString('base64'));
  }
  expect(await phone.files.names()).toHaveLength(saved.length);
}

describe.each(['cutting the connection', 'stopping the app'])('%s', (how) => {
  test.each(['download', 'refresh'])(
    'at 100 seeded points in a %s leaves all sound',
    async (job) => {
      const { steps } = await interrupted(job, how, Infinity);
      const everyStep = Array.from({ length: steps }, (_, step) => step);
      const [points] = fc.sample(
        fc.shuffledSubarray(everyStep, { minLength: 100, maxLength: 100 }),
        1,
      );

      for (const point of points) {
        const { phone, noted } = await interrupted(job, how, point);
        phone.setOnline(false);
        await phone.start();
        await expectSound(phone);
        expect(await readPrivateNote(phone.app.db, noted)).toBe('moja notatka');

        phone.setOnline(true);
        await phone.imagesSettled();
        expect((await readReadiness(phone.app.db)).gaps).toEqual({});
        phone.discard();
      }
    },
  );
});
