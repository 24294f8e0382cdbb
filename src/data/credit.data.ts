/** The databases that catalog/foods/supplements.yaml cites, apart from the food tables. */
export const SUPPLEMENT_CREDITS = [
  {
    name: 'NHANES Dietary Supplement Database',
    publisher: 'National Center for Health Statistics',
    edition: '1999–2023',
  },
  {
    name: 'Australian Food Composition Database',
    publisher: 'Food Standards Australia New Zealand',
    edition: 'Release 2',
  },
  { name: 'Standard Tables of Food Composition in Japan', publisher: 'MEXT', edition: '2020' },
  { name: 'FoodData Central', publisher: 'U.S. Department of Agriculture', edition: 'SR Legacy' },
];

export const FONT_CREDITS = [
  {
    name: 'Literata',
    publisher: '© 2017 The Literata Project Authors',
    license: 'SIL Open Font License 1.1',
    url: 'https://github.com/googlefonts/literata',
  },
  {
    name: 'Material Design Icons',
    publisher: 'Pictogrammers',
    license: 'Apache License 2.0',
    url: 'https://pictogrammers.com',
  },
];
