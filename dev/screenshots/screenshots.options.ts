import { parseArgs } from 'node:util';
import { z } from 'zod';
import { LANGUAGES } from '../../src/constants/language.constant';
import { THEME_CHOICES } from '../../src/constants/theme.constant';
import { TOURS } from './tour.list';

const optionsSchema = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_CHOICES).exclude(['system']),
  width: z.coerce.number().int().min(320).max(800),
  'text-size': z.coerce.number().min(100).max(200),
  area: z.array(z.enum(Object.keys(TOURS))),
  readme: z.boolean(),
});

export type ScreenshotOptions = z.infer<typeof optionsSchema>;

export function parseOptions(): ScreenshotOptions {
  const { values } = parseArgs({
    options: {
      language: { type: 'string', default: 'en' },
      theme: { type: 'string', default: 'light' },
      width: { type: 'string', default: '390' },
      'text-size': { type: 'string', default: '100' },
      area: { type: 'string', multiple: true, default: Object.keys(TOURS) },
      readme: { type: 'boolean', default: false },
    },
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  return options;
}
