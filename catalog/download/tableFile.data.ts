export interface TableFile {
  /** Relative to the tables directory. */
  path: string;
  sha256: string;
  /** A public copy, pinned to a commit. */
  url: string;
}

export const TABLE_FILES: TableFile[] = [
  {
    path: 'usda-sr28/WEIGHT.txt',
    sha256: '98484d7e26b3803467e65a9ab2ad8094bc94ed0c50375efb7e26a8bd60b1afae',
    url: 'https://raw.githubusercontent.com/alyssaq/usda-sqlite/1e457b599af101ce463a195867574eba16c81acb/data/WEIGHT.txt',
  },
  {
    path: 'usda-fndds/nutrients.xlsx',
    sha256: '3632f661f9dee3138f9eb59b90a9e31315861d544e03ff3ff90f1e9f45626300',
    url: 'https://raw.githubusercontent.com/MatthewWuu/diet/cac76a9d58102c9bd6bfda6a5c763fd3a49638cc/data/2021-2023%20FNDDS%20At%20A%20Glance%20-%20FNDDS%20Nutrient%20Values.xlsx',
  },
  {
    path: 'usda-fndds/portions.xlsx',
    sha256: '6a53c6c0e07976424390c36b440e42ca0043822fda8de0c56f5f26ec19f7c4d5',
    url: 'https://raw.githubusercontent.com/MatthewWuu/diet/cac76a9d58102c9bd6bfda6a5c763fd3a49638cc/data/2021-2023%20FNDDS%20At%20A%20Glance%20-%20Portions%20and%20Weights.xlsx',
  },
  {
    path: 'ciqual/table-fr.xlsx',
    sha256: '06363ed052541769ca642c91f21608caf9bbad812cda24d0696b215175dac20e',
    url: 'https://raw.githubusercontent.com/dietfitpro26/dietfitpro/01dd6073fccae67e088686b0702600bad8ab4007/Table%20Ciqual%202025_FR_2025_11_03.xlsx',
  },
  {
    path: 'ciqual/alim.xml',
    sha256: 'e0b1de25b3039028205e9d54a96892e403e1b313c2efeb41180fabe132627478',
    url: 'https://raw.githubusercontent.com/openfoodfacts/recipe-estimator/da0b6ad558b3df44b5effb0c2e6ae64018ed1ef0/ciqual/alim_2025_11_03.xml',
  },
  {
    path: 'swiss/table-en.xlsx',
    sha256: '4510e27b428db27727d4d3958a4d5e3783d2d438f1b63399ddac551f213867a7',
    url: 'https://raw.githubusercontent.com/patek1/gym-nutrition-tracker/754b0b7270a44c5918881508bf4f25aef4b00450/data/Swiss_food_composition_database.xlsx',
  },
  {
    path: 'swiss/names.csv',
    sha256: '330f9664b7c08e65ffeffe8ad68b47b8e2a3b8de4468922d324651df84862b63',
    url: 'https://raw.githubusercontent.com/christianfl/Energize/0a45c38f57b99156a7f8410c0d89139f3ed72497/assets/food_databases/sfcd.csv',
  },
  {
    path: 'uk/proximates.csv',
    sha256: 'a9e8dc7fba399a56964ae70fa1eeccaca0b46cbf07b15cdbaffdc72d7d386cac',
    url: 'https://raw.githubusercontent.com/jacksimmons/dissertation/8e0aadb8c32d8bf71208c4cc0f67a2d2e9a1bf53/Dis/Evolution/Proximates.csv',
  },
  {
    path: 'finnish/values-en.csv',
    sha256: '345877d1400361c1c194bfa269199f7eb898e6199a572e8b792af1bd977d2a9e',
    url: 'https://raw.githubusercontent.com/NurikS/Optimization/1e15d48417528ffd2feb3ea34ec8a82c1992c293/resultset.csv',
  },
  {
    path: 'finnish/food.csv',
    sha256: 'bad4bc306dd8816d021a2df840cee8d6704aedf7725ac00bac86feeb9cee2dae',
    url: 'https://raw.githubusercontent.com/aivalja/NutritionAnalysis/3ecfb8b39649a34fea2fa2b060eddf41c30f028a/Fineli_Rel20/food.csv',
  },
  {
    path: 'finnish/foodaddunit.csv',
    sha256: 'ffd323a499c8c2c79b20a4baa4fe347d7cc8be42e1f06e83d368c18558f3c336',
    url: 'https://raw.githubusercontent.com/aivalja/NutritionAnalysis/3ecfb8b39649a34fea2fa2b060eddf41c30f028a/Fineli_Rel20/foodaddunit.csv',
  },
  {
    path: 'finnish/foodunit_EN.csv',
    sha256: '8480b94e37132ab5a0f7093a8e4e133eaa6b235030e47aca9a3ec1ffb6efb155',
    url: 'https://raw.githubusercontent.com/aivalja/NutritionAnalysis/3ecfb8b39649a34fea2fa2b060eddf41c30f028a/Fineli_Rel20/foodunit_EN.csv',
  },
];
