const attribute = (code: string, en: string, pl: string) => ({ code, label: { en, pl } });

export const ATTRIBUTES = {
  magnetic: attribute('A6', 'Magnetic Cache', 'Przyczepiona magnesem'),
  wheelchair: attribute('A18', 'Wheelchair accessible', 'Dostępna dla niepełnosprawnych'),
  quick: attribute('A68', 'Quick and easy', 'Szybka skrzynka'),
  bike: attribute('A27', 'Reachable by bike', 'Dostępna rowerem'),
  nature: attribute('A28', 'Out in nature', 'Na łonie natury'),
  historic: attribute('A29', 'Historic site', 'Miejsce historyczne'),
  night: attribute('A42', 'Best at night', 'Najlepiej nocą'),
  pen: attribute('A50', 'Bring your own pen', 'Weź coś do pisania'),
  torch: attribute('A52', 'Flashlight required', 'Potrzebna latarka'),
  children: attribute('A70', 'Good for children', 'Dobra dla dzieci'),
};

export type AttributeName = keyof typeof ATTRIBUTES;
