import { HOME } from './listings';

export function fakeLocation() {
  const gps = {
    granted: true,
    switchedOn: true,
    /** What a new watch reports at once. Null is no fix yet. */
    fix: { ...HOME, accuracy: 5, speed: 0, course: null },
    watches: new Set(),
    settingsOpened: [],
    accuracies: () => [...gps.watches].map((watch) => watch.accuracy),
    moveTo(changes) {
      gps.fix = { accuracy: 5, speed: 0, course: null, ...gps.fix, ...changes };
      gps.watches.forEach(({ onFix }) => onFix({ time: Date.now(), ...gps.fix }));
    },

    permission: async () => ({ granted: gps.granted, canAskAgain: false }),
    requestPermission: () => gps.permission(),
    isSwitchedOn: async () => gps.switchedOn,
    openSettings: async (page) => void gps.settingsOpened.push(page),
    async watch(accuracy, onFix) {
      const watch = { accuracy, onFix };
      gps.watches.add(watch);
      if (gps.fix) onFix({ time: Date.now(), ...gps.fix });
      return () => gps.watches.delete(watch);
    },
  };
  return gps;
}

export function fakeSensor() {
  const sensor = {
    isPresent: true,
    listeners: new Set(),
    emit: (reading) => sensor.listeners.forEach((listener) => listener(reading)),

    isAvailableAsync: async () => sensor.isPresent,
    setUpdateInterval: () => {},
    addListener(listener) {
      sensor.listeners.add(listener);
      return { remove: () => sensor.listeners.delete(listener) };
    },
  };
  return sensor;
}

const WARSAW = { north: 18.6675, down: 47.0269 };

/** What the sensors read when the phone is turned to a heading, then pitched up, then rolled. */
export function pose(heading, pitch = 0, roll = 0, earth = WARSAW) {
  const turn = (a, b, degrees) => {
    const [sin, cos] = [Math.sin, Math.cos].map((of) => of((degrees * Math.PI) / 180));
    return [a * cos - b * sin, a * sin + b * cos];
  };
  const inPhoneAxes = (north, upward) => {
    const [right, ahead] = turn(0, north, heading);
    const [y, out] = turn(ahead, upward, -pitch);
    const [x, z] = turn(right, out, roll);
    return { x, y, z };
  };
  return { field: inPhoneAxes(earth.north, -earth.down), up: inPhoneAxes(0, 1) };
}
