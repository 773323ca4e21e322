export const LANGUAGES = ['en', 'nl', 'de', 'fr', 'es', 'zh', 'ja', 'ko', 'sv'];
export const DEFAULT_LANGUAGE = 'en';
