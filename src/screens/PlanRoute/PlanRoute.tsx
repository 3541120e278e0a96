import Route from '@material-design-icons/svg/filled/route.svg';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { savedApi } from '#domain/api/saved';
import { roundPoint, type Point } from '#domain/geo';
import { MINUTE_MS } from '#domain/units';
import { AccountOnly } from '../../components/account/AccountOnly';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { LocationPrompt } from '../../components/search/LocationPrompt';
import { useApiQuery } from '../../libs/queries/api-queries';
import { useViewerPoint } from '../../libs/search/useSearchCentre';
import { Itinerary } from './Itinerary';

/** About a block, so that a wandering location fix does not plan it anew. */
const START_DECIMALS = 3;

export function PlanRouteScreen() {
  const { t } = useTranslation();
  const start = useViewerPoint();
  return (
    <Screen header={<Header title={t('market.route.title')} />}>
      <AccountOnly
        icon={Route}
        title={t('market.saved.guest')}
        hint={t('market.route.nothingHint')}
      >
        {start ? <RouteFrom start={start} /> : <LocationPrompt />}
      </AccountOnly>
    </Screen>
  );
}

function RouteFrom({ start }: { start: Point }) {
  const [day, setDay] = useState<string>();
  const query = useApiQuery(
    savedApi.planRoute,
    { query: { ...roundPoint(start, START_DECIMALS), day } },
    { refetchInterval: MINUTE_MS, placeholderData: keepPreviousData },
  );
  return (
    <QueryView query={query}>
      {plan => <Itinerary plan={plan} onChooseDay={setDay} />}
    </QueryView>
  );
}
