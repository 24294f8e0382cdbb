/** A goal stores its citation's key, so never rename or remove one. Citations are not translated. */
export const CITATIONS = {
  iom2005: {
    shortForm: 'Institute of Medicine, 2005',
    work: 'Dietary Reference Intakes for Energy, Carbohydrate, Fiber, Fat, Fatty Acids, Cholesterol, Protein, and Amino Acids. doi:10.17226/10490',
  },
  protAge2013: {
    shortForm: 'PROT-AGE Study Group, Bauer et al., 2013',
    work: 'J Am Med Dir Assoc 14(8):542–559. doi:10.1016/j.jamda.2013.05.021',
  },
  morton2018: {
    shortForm: 'Morton et al., 2018',
    work: 'Br J Sports Med 52(6):376–384. doi:10.1136/bjsports-2017-097608',
  },
  efsa2010: {
    shortForm: 'EFSA NDA Panel, 2010',
    work: 'Scientific Opinion on Dietary Reference Values for carbohydrates and dietary fibre. EFSA Journal 8(3):1462. doi:10.2903/j.efsa.2010.1462',
  },
  who2023: {
    shortForm: 'World Health Organization, 2023',
    work: 'Carbohydrate intake for adults and children: WHO guideline. Geneva.',
  },
} as const;

export const PROTEIN_REFERENCES = [
  { id: 'general', gramsPerKg: 0.8, source: 'iom2005' },
  { id: 'older', gramsPerKg: 1.2, source: 'protAge2013' },
  { id: 'strength', gramsPerKg: 1.6, source: 'morton2018' },
] as const;

/** Grams a day for adults. `null` where the figure comes from `US_FIBER_GRAMS`. */
export const FIBER_REFERENCES = [
  { id: 'european', grams: 25, source: 'efsa2010' },
  { id: 'who', grams: 25, source: 'who2023' },
  { id: 'us', grams: null, source: 'iom2005' },
] as const;

export const SEXES = ['female', 'male'] as const;

export const AGE_BANDS = ['upTo50', 'over50'] as const;

export const MATERNAL_STAGES = ['pregnant', 'breastfeeding', 'none'] as const;

export const US_FIBER_GRAMS = {
  female: { upTo50: 25, over50: 21 },
  male: { upTo50: 38, over50: 30 },
  pregnant: 28,
  breastfeeding: 29,
} as const;

export const BODY_WEIGHT_UNITS = ['kg', 'lb'] as const;
