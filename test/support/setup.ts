import { createPhone } from './phone';
import { delay } from '../../lib/async';

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.discard()));

/** A phone that is discarded after the test. */
export function newPhone(options) {
  const phone = createPhone(options);
  phones.push(phone);
  return phone;
}

/** A phone with the app running, and these listings saved. */
export async function setup(...listings) {
  const phone = newPhone();
  await phone.start();
  await phone.save(...listings);
  return phone;
}

/** A promise that the test settles when it chooses. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { opened, open };
}

export async function waitUntil(check) {
  for (let triesLeft = 3000; ; triesLeft--) {
    try {
      return await check();
    } catch (error) {
      if (triesLeft === 0) throw error;
      await delay(10);
    }
  }
}
