import { useEffect } from 'react';
import type { SaleSearch } from '#domain/api/sales';
import { useFrame } from '../../libs/hooks/useFrame';
import { useOnForeground } from '../../libs/hooks/useOnForeground';
import { hearOpenedElsewhere } from '../../libs/new-sales/opened';
import { useLiveSales } from '../../libs/search/useLiveSales';
import { useSaleSearch } from '../../libs/search/useNearbySales';
import { lookAround } from '../../libs/search/whereabouts';

/** Follows where the viewer is and what is new there, whatever is on screen. */
export function NearbyWatcher() {
  const search = useSaleSearch();
  useEffect(() => {
    void lookAround();
  }, []);
  useOnForeground(lookAround);
  useFrame('opened:changed', hearOpenedElsewhere);
  return search && <AreaWatcher search={search} />;
}

function AreaWatcher({ search }: { search: SaleSearch }) {
  useLiveSales(search);
  return null;
}
