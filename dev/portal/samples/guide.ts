export const START_POINT = { lat: 52.245, lon: 21.012 };

export const SAMPLE_CODES: { code: string; about: string }[] = [
  { code: 'OP0001', about: 'Pictures, hint and spoiler' },
  { code: 'OP0002', about: 'Multi with waypoints' },
  { code: 'OP0003', about: 'Quiz, password “syrenka”' },
  { code: 'OP0004', about: 'Scrambled hint, many logs' },
  { code: 'OP0007', about: 'Event, password “pierogi”' },
  { code: 'OP000D', about: 'Disabled, with team note' },
  { code: 'OP000E', about: 'Owner’s colours, wide table' },
  { code: 'OP0010', about: 'Dead picture link' },
];
