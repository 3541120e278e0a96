import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cleanLine } from '#domain/text';
import { Screen } from '../../components/Screen';
import { FilterChip } from '../../components/search/FilterChip';
import { LocationPrompt } from '../../components/search/LocationPrompt';
import { TabHeader } from '../../components/TabHeader';
import { useDebounced } from '../../libs/hooks/useDebounced';
import { useSearchCentre } from '../../libs/search/useSearchCentre';
import { SPACE } from '../../libs/theme/measures';
import { Results } from './Results';
import { SearchBox } from './SearchBox';

const TYPING_PAUSE_MS = 250;

export function ListingsScreen() {
  const { t } = useTranslation();
  const centre = useSearchCentre();
  const [typed, setTyped] = useState('');
  const words = useDebounced(cleanLine(typed), TYPING_PAUSE_MS);

  return (
    <Screen wide header={<TabHeader title={t('common.tabs.Listings')} />}>
      {centre ? (
        <>
          <View style={styles.bar}>
            <SearchBox value={typed} onChange={setTyped} />
            <FilterChip />
          </View>
          <Results centre={centre} words={words} />
        </>
      ) : (
        <LocationPrompt />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACE.list,
    paddingTop: 12,
    paddingBottom: 4,
  },
});
