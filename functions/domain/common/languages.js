export const LANGUAGE_CODES = ['en', 'es', 'ar'];
