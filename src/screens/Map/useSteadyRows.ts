import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { SaleCard } from '#domain/sale';
import { useFrame } from '../../libs/hooks/useFrame';
import { useOnForeground } from '../../libs/hooks/useOnForeground';
import { steadyRows } from './steady-rows';
import type { ShownSales } from './useShownSales';

interface Hold {
  searchKey: string;
  cards: SaleCard[];
  knownIds: Set<string>;
}

/**
 * From the first live change on, holds the list's order until the viewer asks
 * for the news, looks away or searches again.
 */
export function useSteadyRows(
  { cards, pins, allPins, isCounted }: ShownSales,
  searchKey: string,
) {
  const navigation = useNavigation();
  const [hold, setHold] = useState<Hold>();
  const release = () => setHold(undefined);
  if (hold && hold.searchKey !== searchKey) {
    release();
  }

  useFrame('sale:changed', () => {
    if (!hold && cards && isCounted && navigation.isFocused()) {
      setHold({
        searchKey,
        cards,
        knownIds: new Set(allPins.map(pin => pin.id)),
      });
    }
  });
  useOnForeground(release);
  useEffect(
    () => navigation.addListener('blur', () => setHold(undefined)),
    [navigation],
  );

  const rows = useMemo(
    () =>
      cards &&
      steadyRows(cards.length > 0 && hold ? hold.cards : [], cards, pins),
    [hold, cards, pins],
  );
  const arrivals = useMemo(
    () => (hold ? pins.filter(pin => !hold.knownIds.has(pin.id)) : []),
    [hold, pins],
  );
  return { rows, arrivals, release };
}
