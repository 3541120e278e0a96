import AllSeen from '@material-design-icons/svg/outlined/done_all.svg';
import PriceTag from '@material-design-icons/svg/outlined/sell.svg';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS_KM } from '#domain/limits';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useGoToTab } from '../../libs/hooks/useGoToTab';
import {
  clearFilters,
  useFilters,
  widenRadius,
} from '../../libs/search/filters';

export function NoSales({ onShowAll }: { onShowAll?: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      {onShowAll ? (
        <EmptyState
          icon={AllSeen}
          title={t('map.empty.caughtUp')}
          hint={t('map.empty.caughtUpHint')}
          action={{ label: t('map.empty.showAll'), onPress: onShowAll }}
        />
      ) : (
        <NoneInRadius />
      )}
    </ScrollView>
  );
}

function NoneInRadius() {
  const { t } = useTranslation();
  const goToTab = useGoToTab();
  const { radiusKm: km, categories, date } = useFilters();
  const isFiltered = categories.length > 0 || date !== 'any';

  const wayOut =
    km < RADIUS_KM.max
      ? {
          title: t('map.empty.title'),
          action: { label: t('map.empty.widen'), onPress: widenRadius },
        }
      : {
          title: t('map.empty.widest'),
          action: {
            label: t('map.empty.post'),
            onPress: () => goToTab('Post'),
          },
        };

  return (
    <EmptyState
      icon={PriceTag}
      hint={t(isFiltered ? 'map.empty.filteredHint' : 'map.empty.hint', { km })}
      {...wayOut}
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

const styles = StyleSheet.create({
  fill: { marginTop: -16 },
});
