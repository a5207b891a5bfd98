import { Random } from '../random';
import { DAY_MS, formatSiteTime, HOUR_MS } from '../siteTime';
import { CACHERS } from './cachers';
import type { LogFields } from '../state/cache';

const NEWEST_DAY = Date.UTC(2025, 8, 20);

const found = (text: string) => ({ type: 'Found it', text });
const missed = (text: string) => ({ type: "Didn't find it", text });
const remark = (text: string) => ({ type: 'Comment', text });

/** Their number is prime, so any stride visits them all before one repeats. */
const ENTRIES = [
  found('Szybko i sprawnie, w drodze z pracy. Dzięki!'),
  found('Przechodzę tędy od lat i nie miałem pojęcia o tej historii. Za to lubię tę zabawę.'),
  missed('Dwadzieścia minut szukania i nic. Może następnym razem.'),
  found('Świetne maskowanie! Miałam je w ręku dwa razy, zanim zrozumiałam.'),
  found('TFTC'),
  remark('Obok trwa remont chodnika, ale do skrzynki da się dojść.'),
  found('Bez podpowiedzi by się nie udało. Logbook suchy, miejsca jeszcze sporo.'),
  found('Niedzielny spacer z dziećmi. <b>IN:</b> kapsel, <b>OUT:</b> naklejka.'),
  found('GPS skakał o dobre piętnaście metrów, pomogła intuicja.'),
  missed('Na ławce obok siedział pan z gazetą i ani myślał sobie pójść.'),
  found('Ósma dzisiaj i zdecydowanie najładniejsza. Pozdrowienia z Torunia!'),
  found('W deszczu, za to bez świadków.'),
  remark('Dołożyłem ołówek i nowy woreczek strunowy.'),
  found('Do trzech razy sztuka. Jak mogliśmy tego wcześniej nie zauważyć?'),
  found('Found on a weekend trip to Warsaw. Lovely spot, thank you!'),
  found('Podjęta po zmroku, przy czołówce. Odłożona tak, jak była.'),
  found('Rowerem, przy okazji dłuższej pętli. Współrzędne w punkt.'),
] as const;

export function logbook(code: string, length?: number): LogFields[] {
  const random = new Random(code);
  const [first, stride] = [random.whole(0, 99), random.whole(1, ENTRIES.length - 1)];
  return Array.from({ length: length ?? random.whole(2, 14) }, (_, index) => {
    const { type, text } = ENTRIES[(first + index * stride) % ENTRIES.length] ?? ENTRIES[0];
    const day = NEWEST_DAY - (index * 20 + random.whole(0, 19)) * DAY_MS;
    return {
      type,
      author: CACHERS[(first + index) % CACHERS.length] ?? CACHERS[0],
      date: formatSiteTime(day + random.between(7, 19) * HOUR_MS),
      comment: `<p>${text}</p>`,
    };
  });
}
