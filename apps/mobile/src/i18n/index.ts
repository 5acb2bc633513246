export { useTranslation } from 'react-i18next';
export { currentLanguage, i18n, showLanguage, useLanguage } from './i18n';
export { useWords, words, type Words } from './words';
