import NoMatch from '@material-design-icons/svg/outlined/search_off.svg';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsApi } from '#domain/api/items';
import type { Point } from '#domain/geo';
import { RADIUS_KM, TEXT_LENGTH } from '#domain/limits';
import { toPriceText } from '#domain/price';
import { countCharacters } from '#domain/text';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ItemGrid } from '../../components/item/ItemGrid';
import { useOnline } from '../../libs/hooks/useOnline';
import { usePagedQuery } from '../../libs/queries/api-queries';
import {
  clearFilters,
  useFilters,
  widenRadius,
} from '../../libs/search/filters';

interface Props {
  centre: Point;
  words: string;
}

const priceBound = (cents: number | null) =>
  cents === null ? undefined : toPriceText(cents);

export const Results = memo(function ResultsView({ centre, words }: Props) {
  const { t } = useTranslation();
  const { radiusKm, categories, minPriceCents, maxPriceCents } = useFilters();
  const isTooLong = countCharacters(words) > TEXT_LENGTH.search.max;
  const query = {
    ...centre,
    radius: radiusKm,
    category: categories.length > 0 ? categories : undefined,
    minPrice: priceBound(minPriceCents),
    maxPrice: priceBound(maxPriceCents),
    q: words || undefined,
  };
  const items = usePagedQuery(
    itemsApi.listItems,
    { query },
    {
      enabled: !isTooLong,
      // Coming back to the tab then loads it again.
      subscribed: useIsFocused(),
      placeholderData: useOnline() ? keepPreviousData : undefined,
    },
  );

  if (isTooLong) {
    return (
      <EmptyState
        icon={NoMatch}
        title={t('market.listings.tooLong')}
        hint={t('market.listings.tooLongHint', TEXT_LENGTH.search)}
      />
    );
  }
  const isFiltered = Boolean(
    query.category ?? query.minPrice ?? query.maxPrice,
  );
  return (
    <ItemGrid
      // A new search starts from the top.
      key={JSON.stringify(query)}
      wide
      query={items}
      empty={<NoItems isFiltered={isFiltered} isSearch={words !== ''} />}
    />
  );
});

function NoItems({
  isFiltered,
  isSearch,
}: Record<'isFiltered' | 'isSearch', boolean>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const km = useFilters().radiusKm;
  const cause = isFiltered || isSearch ? 'noMatch' : 'nothing';
  const widen = { label: t('map.empty.widen'), onPress: widenRadius };
  const list = {
    label: t('market.listings.list'),
    onPress: () => navigation.navigate('ItemForm'),
  };

  return (
    <EmptyState
      icon={NoMatch}
      title={t(`market.listings.${cause}`)}
      hint={t(`market.listings.${cause}Hint`, { km })}
      action={km < RADIUS_KM.max ? widen : list}
    >
      {isFiltered && (
        <Button
          variant="link"
          label={t('map.empty.clear')}
          onPress={clearFilters}
        />
      )}
    </EmptyState>
  );
}
