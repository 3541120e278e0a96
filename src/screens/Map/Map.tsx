import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { LocationPrompt } from '../../components/search/LocationPrompt';
import { TabHeader } from '../../components/TabHeader';
import { useSaleSearch } from '../../libs/search/useNearbySales';
import { useIsLocating } from '../../libs/search/useSearchCentre';
import { areaSearched, onboarded } from '../../libs/search/whereabouts';
import { useStore } from '../../libs/utils/store.utils';
import type { TabProps } from '../../types/navigation.types';
import { NearbySales } from './NearbySales';

export function MapScreen({ navigation }: TabProps<'Map'>) {
  const { t } = useTranslation();
  const search = useSaleSearch();
  const isLocating = useIsLocating();
  const isElsewhere = useStore(areaSearched) !== null;
  const isFocused = useIsFocused();

  // Behind a linked screen, the map costs nothing until someone goes back to it.
  const [hasBeenShown, setHasBeenShown] = useState(false);
  if (isFocused && !hasBeenShown) {
    setHasBeenShown(true);
  }

  const isLost = isFocused && !isLocating && !search;
  useEffect(() => {
    if (isLost && !onboarded.get()) {
      void onboarded.set(true);
      navigation.navigate('Onboarding');
    }
  }, [isLost, navigation]);

  // The same element, so that leaving for a detail renders none of it again.
  const sales = useMemo(
    () => search && <NearbySales search={search} />,
    [search],
  );

  return (
    <Screen
      wide
      header={
        <TabHeader
          title={t(isElsewhere ? 'map.titleElsewhere' : 'map.title')}
        />
      }
    >
      {hasBeenShown && sales}
      {!search && isFocused && <LocationPrompt />}
    </Screen>
  );
}
