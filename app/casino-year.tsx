export { CasinoYearScreen as default } from '@/components/casino-year/CasinoYearScreen';
