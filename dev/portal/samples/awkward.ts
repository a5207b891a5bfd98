import { logbook } from './logbook';
import { inlinePicture, paragraphs, photo, spoiler } from './parts';
import { pictureUrl } from '../pictures/addresses';
import { SITE_HOST } from '../site/links';
import type { CacheFields } from '../state/cache';

const row = (tag: 'th' | 'td', cells: string) =>
  `<tr>${cells
    .split('|')
    .map((cell) => `<${tag} nowrap>${cell}</${tag}>`)
    .join('')}</tr>`;

const BANKS = [
  `<img src="${pictureUrl('river-west')}?x=1&amp;y=2" alt="" />`,
  `<img src="//${SITE_HOST}/${pictureUrl('river-east')}" alt="" />`,
];

/** Listings that are hard to store or to show, each in a way that real ones are. */
export const AWKWARD: CacheFields[] = [
  {
    code: 'OP0004',
    name: 'Stary kasztan w Ogrodzie Saskim',
    lat: 52.2403,
    lon: 21.0068,
    size: 'large',
    recommendations: 22,
    attributes: ['nature', 'children'],
    shortDescription: 'Duży pojemnik w najstarszym publicznym parku miasta.',
    description: paragraphs(
      'Od fontanny idź aleją w stronę wodozbioru. Po kasztanie został już tylko pień, ale za to jaki!',
      'Podpowiedź zaszyfrowałem po staremu, w ROT13.',
    ),
    hint: 'J qmvhcyv [od północy], cbq xnjnyxvrz xbel.',
    images: [photo('forest-garden', 'Aleja w ogrodzie'), spoiler('stump-chestnut', 'Dziupla')],
    logs: logbook('OP0004', 25),
  },
  {
    code: 'OP000E',
    name: 'Tramwajem przez Trasę W-Z',
    type: 'Quiz',
    size: 'micro',
    lat: 52.2454,
    lon: 21.0044,
    difficulty: 3,
    owner: 'Dziadek Józek',
    shortDescription: 'Rozkład jazdy kryje współrzędne.',
    description: `<p style="color: #000000">Motorniczy zgubił kartę z rozkładem. <font color="#000080">Jeden kurs się nie zgadza.</font></p>
<div style="background-color: #ffffcc; padding: 8px">Minuty błędnego kursu to końcówka współrzędnych.</div>
<table width="900" border="1" cellpadding="6" bgcolor="#f0f0f0" style="color: #222222">
${row('th', 'Kurs|Młynarska|Okopowa|Wola Ratusz|Kino Femina|Plac Bankowy|Stare Miasto|Park Praski|Dworzec Wileński')}
${row('td', 'Pierwszy|5:02|5:05|5:07|5:10|5:13|5:16|5:19|5:21')}
${row('td', 'Drugi|5:22|5:25|5:27|5:30|5:33|5:38|5:39|5:41')}
${row('td', 'Trzeci|5:42|5:45|5:47|5:50|5:53|5:56|5:59|6:01')}
</table>`,
    hint: 'Za słupem [od strony torów]\r\nWysokość < 1 m & "magnes"',
  },
  {
    code: 'OP000F',
    name: 'Zamek szyfrowy <Enigma> & "spółka"',
    type: 'Quiz',
    lat: 52.2409,
    lon: 21.0165,
    difficulty: 4.5,
    owner: 'kret_miejski',
    shortDescription: 'Opis pełen sztuczek, z których żadna nie powinna zadziałać.',
    description: `<style>body { background: url(//${SITE_HOST}/trap/sheet.png) }</style>
<script>document.title = 'trap'; fetch('//${SITE_HOST}/trap/script');</script>
<p onclick="alert('trap')" style="background-image: url('${pictureUrl('puzzle-rotors')}')">Trzej matematycy złamali niedaleko stąd szyfr Enigmy. Tobie wystarczą trzy cyfry.</p>
<iframe src="trap/frame" width="300" height="80"></iframe>
<p><img src="${pictureUrl('puzzle-enigma')}" onload="alert('trap')" onerror="alert('trap')" alt="Szyfr" /></p>
<p><a href="javascript:alert('trap')">Sprawdź rozwiązanie</a></p>`,
  },
  {
    code: 'OP0010',
    name: 'Pałac, którego nie ma',
    size: 'micro',
    lat: 52.2421,
    lon: 21.0094,
    owner: 'Włóczykij',
    attributes: ['historic', 'quick'],
    shortDescription: 'Po pałacu Brühla zostały tylko fotografie, a i te giną.',
    description: paragraphs(
      'Tak wyglądał przed wojną jeden z najpiękniejszych pałaców stolicy:',
      inlinePicture('missing-palace', 'Pałac w 1936 roku'),
    ),
    hint: 'Latarnia przy żywopłocie.',
    images: [photo('houses-wierzbowa', 'Ulica Wierzbowa')],
  },
  {
    code: 'OP0011',
    name: 'Most Śląsko-Dąbrowski',
    size: 'micro',
    lat: 52.2496,
    lon: 21.0218,
    owner: 'MarekNaRowerze',
    attributes: ['bike', 'magnetic', 'night'],
    shortDescription: { pl: 'Nowy most na starych filarach.', en: 'A new bridge on old piers.' },
    description: {
      pl: paragraphs(
        'Most stoi na filarach dawnego mostu Kierbedzia. Porównaj oba brzegi:',
        ...BANKS,
      ),
      en: paragraphs(
        'It rests on the piers of the old Kierbedź Bridge. Compare the banks:',
        ...BANKS,
      ),
    },
    hint: 'Nie wychylaj się: jest po stronie chodnika.',
    logs: [
      {
        type: 'Found it',
        author: 'ala',
        date: '2025-07-19T20:50',
        comment: paragraphs(
          'Znaleziona &amp; wpisana, a do tego taki widok:',
          inlinePicture('river-evening', 'Wieczór nad rzeką'),
        ),
        images: [photo('castle-evening', 'Zamek z mostu'), spoiler('wall-bridge', 'Kryjówka')],
      },
    ],
  },
  {
    code: 'OP0012',
    name: 'Bardzo długi spacer Traktem Królewskim, czyli od kolumny Zygmunta przez Krakowskie Przedmieście i Nowy Świat aż pod palmę',
    type: 'Multi',
    size: 'regular',
    lat: 52.2385,
    lon: 21.0174,
    owner: 'piechur_z_Woli',
    shortDescription: 'Kto nie lubi liczyć, może iść prosto na finał.',
    description: paragraphs(
      'Po drodze policz grające ławeczki. Ich liczba otwiera kłódkę na pojemniku.',
    ),
    waypoints: [
      { type: 'poi', description: 'Pomnik Kopernika', point: { lat: 52.2383, lon: 21.018 } },
      { type: 'final', description: 'Podwórko za bramą', point: { lat: 52.2318, lon: 21.0208 } },
    ],
  },
];
