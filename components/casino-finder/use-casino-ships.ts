import bundledShips from '@/constants/ships.json';
import { useCatalog } from '@/lib/catalog/hooks';
import { listCasinoShips, type CasinoShip } from '@/lib/domain/casinos';

export function useCasinoShips(): CasinoShip[] {
  return listCasinoShips(bundledShips, useCatalog().ships);
}
