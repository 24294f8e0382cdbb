export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'pt'] as const;

export const FALLBACK_LANGUAGE = 'en';
