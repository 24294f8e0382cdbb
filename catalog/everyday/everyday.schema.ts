import { z } from 'zod';
import { MAX_AMOUNT, MAX_NAME_LENGTH } from '../../src/constants/limits.constant';
import { PORTION_UNITS } from '../../src/constants/unit.constant';
import { splitWords } from '../../src/rules/searchText.rule';

/** Pure fat has 902 kcal per 100 g in the USDA tables. */
const MAX_KCAL_PER_100_G = 905;

const portionUnitSchema = z.enum(PORTION_UNITS).exclude(['portion']);

/** A number, or a fraction such as `1/3`. */
const quantitySchema = z
  .union([z.number(), z.string().transform(parseFraction)])
  .pipe(z.number().positive().max(MAX_AMOUNT));

const gramsSchema = z.number().min(0).max(100).nullable();

const nutrientsSchema = z
  .strictObject({
    protein: gramsSchema,
    fiber: gramsSchema,
    kcal: z.number().min(0).max(MAX_KCAL_PER_100_G).nullable(),
  })
  .refine(({ protein, fiber }) => (protein ?? 0) + (fiber ?? 0) <= 100, {
    error: 'protein and fiber add up to more than 100 g',
  });

const phraseSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH)
  .refine(phrase => splitWords(phrase).length > 0, { error: 'a name or alias is empty' });

const phrasesSchema = z
  .string({ error: 'the language is missing' })
  .transform(line => line.split('|'))
  .pipe(z.tuple([phraseSchema], phraseSchema));

const portionsSchema = z
  .record(z.string(), z.unknown())
  .transform((sizes): unknown => Object.entries(sizes).map(([unit, size]) => ({ unit, size })))
  .pipe(z.array(z.object({ unit: portionUnitSchema, size: quantitySchema })).min(1));

const amountSchema = z
  .string()
  .transform((text): unknown => {
    const [quantity, unit] = text.split(' ');
    return { quantity, unit };
  })
  .pipe(z.object({ quantity: quantitySchema, unit: z.literal('g').or(portionUnitSchema) }));

export const everydayRowSchema = z
  .strictObject({
    source: z.string().regex(/^(sr28|fndds|ciqual|swiss|uk|fineli|curated):[a-z0-9-]+$/),
    citation: z.string().min(1).optional(),
    per100g: nutrientsSchema.optional(),
    per100ml: nutrientsSchema.optional(),
    perServing: nutrientsSchema.optional(),
    rank: z.int().min(1).max(5),
    readyToEat: z.boolean().default(false),
    portions: portionsSchema.default([]),
    default: amountSchema,
    en: phrasesSchema,
    de: phrasesSchema,
    fr: phrasesSchema,
    es: phrasesSchema,
    it: phrasesSchema,
    pt: phrasesSchema,
  })
  .refine(row => [row.per100g, row.per100ml, row.perServing].filter(Boolean).length === 1, {
    error: 'exactly one of per100g, per100ml and perServing is required',
  })
  .refine(row => !row.source.startsWith('curated:') || row.citation !== undefined, {
    error: 'a curated food requires a citation',
  })
  .refine(
    row =>
      row.default.unit === 'g'
        ? row.per100g !== undefined
        : row.portions.some(portion => portion.unit === row.default.unit),
    { error: "the default's unit is not one of the food's portions" },
  );

export type EverydayRow = z.infer<typeof everydayRowSchema>;

function parseFraction(text: string): number {
  const [numerator, denominator = '1'] = text.split('/');
  return Number(numerator) / Number(denominator);
}
