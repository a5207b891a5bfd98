import type { Sketch } from './ordinary';

/** Ordinary caches within a walk of the start point. */
export const CENTRAL: Sketch[] = [
  {
    name: 'Piwnica Bazyliszka',
    at: [52.2499, 21.0113],
    scene: 'houses',
    story:
      'W piwnicy przy Krzywym Kole mieszkał potwór, który zabijał wzrokiem. Lusterko przyda się i dziś.',
    hint: 'Pod parapetem.',
    foundBy: 'ala',
  },
  {
    name: 'Kamienne Schodki',
    at: [52.2509, 21.0131],
    scene: 'houses',
    story: 'Tędy noszono wodę z Wisły, a podobno schodził po nich sam Napoleon.',
    hint: 'Koniec poręczy.',
  },
  {
    name: 'Gnojna Góra',
    at: [52.2499, 21.0152],
    scene: 'river',
    story: 'Przez kilkaset lat miejskie wysypisko, dziś najładniejszy taras widokowy Starówki.',
    hint: 'U stóp skarpy.',
    foundBy: 'bartek',
  },
  {
    name: 'Rynek Nowego Miasta',
    type: 'Multi',
    at: [52.2531, 21.0082],
    scene: 'houses',
    story:
      'Nowe Miasto ma ponad sześćset lat, a na żeliwnej studni wciąż widać pannę z jednorożcem.',
    hint: 'Za skrzynką elektryczną.',
  },
  {
    name: 'Ogród Krasińskich',
    at: [52.2481, 21.0021],
    scene: 'forest',
    story: 'Barokowy ogród ze stawem, kaskadą i kaczkami, które widziały już niejednego keszera.',
    hint: 'Rozwidlony pień.',
    foundBy: 'ala',
  },
  {
    name: 'Park Fontann',
    at: [52.2545, 21.0119],
    scene: 'river',
    story: 'W letnie wieczory woda tańczy tu do muzyki. W czasie pokazu nikt nie patrzy pod nogi.',
    hint: 'Ostatnia ławka.',
  },
  {
    name: 'Miś z Parku Praskiego',
    at: [52.2533, 21.0288],
    scene: 'forest',
    story:
      'Przez dziesiątki lat niedźwiedzie oglądały stąd tramwaje. Został po nich skalisty wybieg.',
    hint: 'Między korzeniami.',
  },
  {
    name: 'Podwórka Ząbkowskiej',
    type: 'Multi',
    at: [52.2527, 21.0378],
    scene: 'houses',
    story: 'Za każdą bramą stoi tu kapliczka. Uszanuj mieszkańców i szukaj tylko za dnia.',
    hint: 'Luźna cegła.',
  },
  {
    name: 'Ogród na dachu',
    at: [52.2431, 21.0262],
    scene: 'forest',
    story: 'Nad czytelniami biblioteki uniwersyteckiej rośnie hektar ogrodu z widokiem na rzekę.',
    hint: 'Pod bluszczem.',
    foundBy: 'bartek',
  },
  {
    name: 'Hale Mirowskie',
    at: [52.2389, 20.9972],
    scene: 'houses',
    story: 'Dwie ceglane hale karmią miasto od początku XX wieku. Po kwiaty przyjdź o świcie.',
    hint: 'Magnes, na wysokości kolan.',
  },
  {
    name: 'Łabędzie z Muranowa',
    type: 'Quiz',
    at: [52.2503, 20.9941],
    scene: 'houses',
    story: 'Osiedle stoi na pagórkach z gruzu, a jego bramy kryją dziesiątki murali.',
    hint: 'Za tablicą ogłoszeń.',
  },
  {
    name: 'Stary zamek i trzy klucze',
    type: 'Quiz',
    at: [52.2362, 21.0036],
    scene: 'houses',
    story:
      'Przy placu Grzybowskim pracowali najlepsi ślusarze w mieście. Pojemnik też trzeba umieć otworzyć.',
    hint: 'Pasuje najmniejszy klucz.',
  },
];
