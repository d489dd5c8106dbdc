export { CruisesScreen as default } from '@/components/cruises/CruisesScreen';
