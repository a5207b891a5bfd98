export const LOOPBACK = '127.0.0.1';

/** The `demo-` prefix keeps the Firebase emulators from reaching any real project. */
export const PROJECT_ID = 'demo-hollowlog';

/** A local stack takes a block of ports that starts at the app's, so a page can find the rest. */
export function portsFrom(app: number) {
  return {
    app,
    portal: app + 1,
    geocoder: app + 2,
    relay: app + 3,
    auth: app + 4,
    functions: app + 5,
    firestore: app + 6,
    firestoreSocket: app + 7,
    hub: app + 8,
    logging: app + 9,
    eventarc: app + 10,
    tasks: app + 11,
  };
}

export type Ports = ReturnType<typeof portsFrom>;

const firstPort = () => Number(process.env.HOLLOWLOG_PORT ?? 8081);

export const devPorts = () => portsFrom(firstPort());

/** Tests and benchmarks have a block of their own, so they can run beside `npm run dev`. */
export const testPorts = () => portsFrom(firstPort() + 100);
