export { QuoteScreen as default } from '@/features/quote/quote-screen';
