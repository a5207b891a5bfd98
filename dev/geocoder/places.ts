const inWarsaw = (name: string, district: string) =>
  `${name}, ${district}, Warszawa, województwo mazowieckie, Polska`;

/** Towns come before the places in them, since the first match is the best one. */
export const PLACES = [
  { address: 'Warszawa, województwo mazowieckie, Polska', lat: 52.2319, lon: 21.0067 },
  { address: 'Kraków, województwo małopolskie, Polska', lat: 50.0614, lon: 19.9366 },
  { address: 'Łódź, województwo łódzkie, Polska', lat: 51.7687, lon: 19.457 },
  { address: 'Gdańsk, województwo pomorskie, Polska', lat: 54.3483, lon: 18.654 },
  { address: 'Zakopane, województwo małopolskie, Polska', lat: 49.2969, lon: 19.9505 },
  { address: inWarsaw('Plac Zamkowy', 'Śródmieście'), lat: 52.2473, lon: 21.0136 },
  { address: inWarsaw('Rynek Starego Miasta', 'Stare Miasto'), lat: 52.2497, lon: 21.0122 },
  { address: inWarsaw('Ogród Saski', 'Śródmieście'), lat: 52.2405, lon: 21.0085 },
  { address: inWarsaw('Pałac Kultury i Nauki', 'Śródmieście'), lat: 52.2318, lon: 21.006 },
  { address: inWarsaw('Łazienki Królewskie', 'Śródmieście'), lat: 52.2149, lon: 21.0353 },
  { address: inWarsaw('Stadion Narodowy', 'Praga-Południe'), lat: 52.2395, lon: 21.0458 },
  { address: inWarsaw('Pałac w Wilanowie', 'Wilanów'), lat: 52.1652, lon: 21.0905 },
  { address: inWarsaw('Las Kabacki', 'Ursynów'), lat: 52.1215, lon: 21.052 },
];
