export { useTranslation } from 'react-i18next';
export { i18n, showLanguage, useLanguage } from './i18n';
export { useWords, words } from './words';
