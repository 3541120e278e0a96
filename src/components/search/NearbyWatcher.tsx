import { useEffect } from 'react';
import type { SaleSearch } from '#domain/api/sales';
import { useFrame } from '../../libs/hooks/useFrame';
import { useOnForeground } from '../../libs/hooks/useOnForeground';
import { hearOpenedElsewhere } from '../../libs/new-sales/opened';
import { useLiveSales } from '../../libs/search/useLiveSales';
import { useSaleSearch } from '../../libs/search/useNearbySales';
import { areaSearched, lookAround } from '../../libs/search/whereabouts';
import { useUser } from '../../libs/session/session';

/** Follows where the viewer is and what is new there, whatever is on screen. */
export function NearbyWatcher() {
  const search = useSaleSearch();
  const userId = useUser()?.id;
  useEffect(() => {
    void lookAround();
    // A guest's search goes on after signing in, but an account's ends with it.
    return userId ? () => areaSearched.set(null) : undefined;
  }, [userId]);
  useOnForeground(lookAround);
  useFrame('opened:changed', hearOpenedElsewhere);
  return search && <AreaWatcher search={search} />;
}

function AreaWatcher({ search }: { search: SaleSearch }) {
  useLiveSales(search);
  return null;
}
