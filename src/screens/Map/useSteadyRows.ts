import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useFrame } from '../../libs/hooks/useFrame';
import { useOnForeground } from '../../libs/hooks/useOnForeground';
import { steadyRows, type Row } from './steady-rows';
import type { ShownSales } from './useShownSales';

interface Hold {
  searchKey: string;
  rows: Row[];
  knownIds: Set<string>;
}

/**
 * From the first live change on, holds the list's order until the viewer asks
 * for the news, looks away or searches again.
 */
export function useSteadyRows(
  { cards, pins, allPins, isLoaded }: ShownSales,
  searchKey: string,
) {
  const navigation = useNavigation();
  const [hold, setHold] = useState<Hold>();
  const release = () => setHold(undefined);
  if (hold && hold.searchKey !== searchKey) {
    release();
  }

  const rows = useMemo(
    () =>
      cards &&
      steadyRows(cards.length > 0 && hold ? hold.rows : [], cards, pins),
    [hold, cards, pins],
  );

  useFrame('sale:changed', () => {
    if (rows && isLoaded && navigation.isFocused()) {
      setHold({
        searchKey,
        rows,
        knownIds: hold?.knownIds ?? new Set(allPins.map(pin => pin.id)),
      });
    }
  });
  useOnForeground(release);
  useEffect(
    () => navigation.addListener('blur', () => setHold(undefined)),
    [navigation],
  );

  const arrivals = useMemo(
    () => (hold ? pins.filter(pin => !hold.knownIds.has(pin.id)) : []),
    [hold, pins],
  );
  return { rows, arrivals, release };
}
