import { SITE_NAME } from '../../state/site';

/** What `logs/submit` tells the user. Refusals have no code, so their words match the portal's. */
export const MESSAGES = {
  posted: {
    en: 'Your cache log entry was posted successfully.',
    pl: 'Twój wpis do logbooka został opublikowany pomyślnie.',
  },
  recommendationIgnored: {
    en: `However, your cache recommendation was ignored, because ${SITE_NAME} does not allow recommending event caches.`,
    pl: `Twoja rekomendacja skrzynki nie została zapisana, ponieważ ${SITE_NAME} nie pozwala na rekomendowanie skrzynek typu Wydarzenie.`,
  },
  inFuture: {
    en: 'You are trying to publish a log entry with a date in future. Cache log entries are allowed to be published in the past, but NOT in the future.',
    pl: 'Próbujesz opublikować wpis do logbooka używając daty w przyszłości. Wpisy mogą być publikowane z datą w przeszłości, ale NIE w przyszłości.',
  },
  beforeEvent: {
    en: 'You cannot attend an event before it takes place. Please check the log type and date.',
    pl: 'Nie możesz zalogować uczestnictwa w spotkaniu, zanim się ono odbędzie. Sprawdź typ logu i datę.',
  },
  isEvent: {
    en: 'This cache is an Event cache. You cannot "Find" it (but you can attend it, or comment on it)!',
    pl: 'Ta skrzynka jest Wydarzeniem. Nie możesz jej "znaleźć" (ale możesz w wydarzeniu uczestniczyć lub dodać komentarz)!',
  },
  isNoEvent: {
    en: 'This cache is NOT an Event cache. You cannot "Attend" it (but you can find it, or comment on it)!',
    pl: 'Ta skrzynka NIE jest Wydarzeniem. Nie możesz w niej "uczestniczyć" (ale możesz ją znaleźć lub dodać komentarz)!',
  },
  noPassword: {
    en: "This cache requires a password. You didn't provide one!",
    pl: 'Ta skrzynka wymaga podania hasła. Nie wpisałeś go!',
  },
  wrongPassword: { en: 'Invalid password!', pl: 'Niepoprawne hasło!' },
  emptyComment: {
    en: 'Your have to supply some text for your comment.',
    pl: 'Wpis typu "Komentarz" wymaga wpisania komentarza.',
  },
  duplicate: {
    en: 'You have already submitted a log entry with exactly the same contents.',
    pl: 'Już opublikowałeś wcześniej wpis z dokładnie taką samą treścią.',
  },
  ownCache: {
    en: 'You are the owner of this cache. You may submit "Comments" and status logs only!',
    pl: 'Jesteś właścicielem tej skrzynki. Możesz jedynie dodawać logi typu "komentarz" lub opisujące status skrzynki!',
  },
  alreadyFound: (isEvent: boolean) => ({
    en: `You have already submitted ${isEvent ? 'an "Attended"' : 'a "Found it"'} log entry once. Now you may submit "Comments" only!`,
    pl: 'Już opublikowałeś jeden wpis typu "Znaleziona" dla tej skrzynki. Teraz możesz dodawać jedynie "Komentarze"!',
  }),
  alreadyRated: {
    en: 'You have already rated this cache once. Your rating cannot be changed.',
    pl: 'Już oceniłeś tę skrzynkę. Ocena nie może być zmieniona.',
  },
  noRecommendations: (finds: number) => ({
    en: `You don't have any recommendations to give. Find ${finds === 1 ? 'one more cache' : `${finds} more caches`} first!`,
    pl: `Nie masz żadnych rekomendacji do przyznania. Najpierw znajdź ${finds === 1 ? 'jeszcze jedną skrzynkę' : `${finds} skrzynek`}!`,
  }),
};
