import Tune from '@material-design-icons/svg/filled/tune.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilters } from '../../libs/search/filters';
import { joinFacts } from '../../libs/utils/format.utils';
import { Chip } from '../Chip';
import { FilterSheet } from './FilterSheet';

/** Sums up the filters and opens their sheet. Over the Map, price does not apply. */
export function FilterChip({ overMap }: { overMap?: boolean }) {
  const { t } = useTranslation();
  const { radiusKm, categories, minPriceCents, maxPriceCents } = useFilters();
  const [isOpen, setIsOpen] = useState(false);

  const isPriced =
    !overMap && (minPriceCents !== null || maxPriceCents !== null);
  const count = categories.length + Number(isPriced);
  const summary = joinFacts(
    t('common.travel.km', { km: radiusKm }),
    count > 0 && t('map.filters.count', { count }),
  );

  return (
    <>
      <Chip
        icon={Tune}
        floating={overMap}
        label={summary}
        spokenLabel={t('map.filters.open', { summary })}
        onPress={() => setIsOpen(true)}
      />
      <FilterSheet visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
