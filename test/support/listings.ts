export const HOME = { lat: 52.245, lon: 21.012 };

const METERS_PER_DEGREE = 111_194.93;

export const northOfHome = (meters) => ({ ...HOME, lat: HOME.lat + meters / METERS_PER_DEGREE });

export const codeOf = (index) => `OP${index.toString(36).toUpperCase().padStart(4, '0')}`;

export const image = (url, traits = {}) => ({
  url,
  caption: '',
  isSpoiler: false,
  place: 'gallery',
  logId: null,
  ...traits,
});

export const personal = (traits = {}) => ({
  notes: null,
  solved: null,
  isFound: false,
  isWatched: false,
  ...traits,
});

export const listing = (code, traits = {}) => ({
  code,
  name: `Skrzynka ${code}`,
  ...northOfHome(300),
  type: 'Traditional',
  status: 'available',
  size: 'small',
  difficulty: 2.5,
  terrain: 1.5,
  ownerName: 'Wars',
  url: `https://portal.example/${code}`,
  shortDescription: null,
  descriptionHtml: '<p>Pod dębem.</p>',
  isDescriptionCut: false,
  attributionHtml: 'From <a href="https://portal.example/">the portal</a>',
  hint: null,
  attributes: [],
  lastFoundAt: null,
  recommendations: 0,
  requiresPassword: false,
  waypoints: [],
  images: [],
  logs: [
    {
      id: `${code}-log`,
      type: 'Found it',
      authorName: 'Sawa',
      date: '2026-05-03',
      text: 'Dzięki!',
    },
  ],
  personal: null,
  ...traits,
});

export const manyListings = (count, traitsOf = () => ({})) =>
  Array.from({ length: count }, (_, index) => listing(codeOf(index + 1), traitsOf(index)));

/** It begins and ends as a PNG does, and no two addresses give the same one. */
export const pictureAt = (url) =>
  Buffer.from(`\x89PNG\r\n\x1a\n${url.repeat(8)}IEND\xaeB\`\x82`, 'latin1');

export const draft = (cacheCode, traits = {}) => ({
  cacheCode,
  cacheName: `Skrzynka ${cacheCode}`,
  cacheType: 'Traditional',
  requiresPassword: false,
  type: 'found',
  date: '2026-06-14',
  text: 'Dzięki!',
  rating: null,
  recommend: false,
  password: null,
  ...traits,
});
