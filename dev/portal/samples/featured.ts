import { inlinePicture, paragraphs, photo, spoiler } from './parts';
import type { CacheFields } from '../state/cache';

/** The three listings that a tour of the app starts with. */
export const FEATURED: CacheFields[] = [
  {
    code: 'OP0001',
    name: 'Zamek Królewski',
    lat: 52.24735,
    lon: 21.01417,
    difficulty: 2.5,
    recommendations: 48,
    attributes: ['wheelchair', 'magnetic', 'historic'],
    shortDescription: 'Spacer pod Wieżę Zygmuntowską i mały pojemnik z widokiem na Wisłę.',
    description: paragraphs(
      'Przez stulecia mieszkali tu książęta mazowieccy i królowie, a w 1791 roku uchwalono tu <b>Konstytucję 3 maja</b>. Zamek wysadzono w 1944 roku. To, co widzisz, odbudowano ze składek w latach siedemdziesiątych.',
      inlinePicture('castle-square', 'Zamek od strony placu'),
      'Stań pod wieżą i spójrz na zegar. Codziennie o <i>11:15</i>, o godzinie, na której we wrześniu 1939 roku stanęły jego wskazówki, rozlega się stąd hejnał.',
      'Pojemnik czeka kilka kroków dalej, przy ceglanym murze. Mieści logbook, ołówek i drobiazgi na wymianę. <strong>Niczego nie trzeba odkręcać ani podważać.</strong> Na placu bywa tłoczno, więc najlepiej przyjść rano.',
    ),
    hint: 'Trzecia cegła od dołu, za rynną. Magnes.',
    images: [
      photo('river-terrace', 'Widok z tarasu na Wisłę'),
      photo('houses-square', 'Kamienice przy placu Zamkowym'),
      spoiler('wall-castle', 'Tu jest skrzynka'),
    ],
    logs: [
      {
        type: 'Found it',
        author: 'tropicielka',
        date: '2025-09-14T07:40',
        comment:
          '<p>O siódmej rano plac był tylko mój i gołębi. Szybkie podjęcie, piękne miejsce. Dziękuję!</p>',
        recommended: true,
      },
      {
        type: 'Found it',
        author: 'Rodzinka Sówek',
        date: '2025-09-06T11:30',
        comment:
          '<p>Zdążyliśmy na hejnał, a skrzynkę wypatrzyła najmłodsza Sówka. Wzięliśmy żeton, zostawiliśmy dinozaura.</p>',
        images: [photo('forest-gardens', 'Spacer po ogrodach')],
      },
      {
        type: "Didn't find it",
        author: 'borsuk77',
        date: '2025-08-23T15:10',
        comment:
          '<p>Trzy wycieczki i kataryniarz dokładnie na współrzędnych. Wrócę po sezonie.</p>',
      },
      {
        type: 'Comment',
        author: 'Żółw & Spółka',
        date: '2025-08-01T18:45',
        comment: 'Zajrzeliśmy przy okazji spaceru.<br />\r\nWszystko na swoim miejscu.',
      },
      {
        type: 'Found it',
        author: 'NocnyMarek',
        date: '2025-07-05T00:30',
        comment: '<p>Po północy ani jednego mugola. Podświetlony zamek robi wrażenie.</p>',
      },
      {
        type: 'Maintenance performed',
        author: 'Wars',
        date: '2025-03-12T11:00',
        comment: '<p>Nowy logbook i szczelniejszy pojemnik.</p>',
      },
      {
        type: 'Needs maintenance',
        author: 'szuwarek',
        date: '2025-03-08T08:20',
        comment: '<p>Logbook przemókł po odwilży.</p>',
      },
      {
        type: 'Found it',
        author: 'Pan Kompas',
        date: '2024-12-24T13:00',
        comment: '<p>Wigilijny spacer zaliczony. Wesołych Świąt!</p>',
      },
    ],
  },
  {
    code: 'OP0002',
    name: 'Murami Starego Miasta',
    type: 'Multi',
    lat: 52.2505,
    lon: 21.0101,
    size: 'regular',
    difficulty: 3,
    terrain: 2,
    owner: 'Sawa',
    recommendations: 31,
    attributes: ['historic', 'children', 'pen'],
    shortDescription: 'Dwa etapy wzdłuż murów obronnych, około 40 minut spaceru.',
    description: `<p>Podwójny pierścień murów otaczał Warszawę od XIV wieku. Trasa zaczyna się pod <b>Barbakanem</b> i prowadzi międzymurzem.</p>
<ol><li>Przy bramie znajdź tabliczkę z liczbą <b>A</b>.</li><li>Pod basztą policz otwory strzelnicze: to <b>B</b>.</li></ol>
<p>Finał: <code>N 52° 15.(A×B) E 021° 00.(800+A)</code></p>`,
    hint: 'Finał: między korzeniami, pod płaskim kamieniem.',
    images: [photo('castle-barbican', 'Barbakan')],
    waypoints: [
      {
        type: 'parking',
        description: 'Płatny parking na Podwalu',
        point: { lat: 52.2492, lon: 21.0085 },
      },
      {
        type: 'physical-stage',
        description: 'Tabliczka przy bramie',
        point: { lat: 52.2507, lon: 21.0098 },
      },
      {
        type: 'virtual-stage',
        description: 'Policz otwory strzelnicze',
        point: { lat: 52.2496, lon: 21.0094 },
      },
      { type: 'final', description: 'Współrzędne wylicz ze wzoru', point: null },
    ],
  },
  {
    code: 'OP0003',
    name: 'Zagadka znad Wisły',
    type: 'Quiz',
    lat: 52.245,
    lon: 21.02,
    size: 'micro',
    difficulty: 3.5,
    owner: 'Bazyliszek',
    recommendations: 19,
    password: 'syrenka',
    attributes: ['pen', 'magnetic'],
    shortDescription: 'Łamigłówka do rozwiązania w domu. Do wpisu potrzebne jest hasło.',
    description: paragraphs(
      '<b>Pod podanymi współrzędnymi nic nie ma.</b> Stary rybak zostawił tylko ten rysunek:',
      inlinePicture('puzzle-fisherman', 'Rysunek rybaka'),
      'Policz koła (A), trójkąty (B) i romby (C), pamiętając o brakującym polu. Finał leży A×B×C metrów stąd, w stronę rzeki.',
      'Hasłem do wpisu jest ta, którą rybak wyłowił z Wisły: jedno słowo, zdrobniale.',
    ),
    hint: 'Barierka, od spodu.',
  },
];
