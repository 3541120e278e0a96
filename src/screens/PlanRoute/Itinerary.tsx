import Route from '@material-design-icons/svg/filled/route.svg';
import Info from '@material-design-icons/svg/outlined/info.svg';
import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { RoutePlan } from '#domain/api/saved';
import { MINUTES_PER_STOP } from '#domain/route-plan';
import { hasEnded } from '#domain/sale-state';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { FormLayout } from '../../components/FormLayout';
import { useNow } from '../../libs/clock/useNow';
import { useGoToTab } from '../../libs/hooks/useGoToTab';
import { useOnline } from '../../libs/hooks/useOnline';
import { useIsVisited } from '../../libs/saved/useMarks';
import { nameDay, todayAtSale } from '../../libs/utils/time.utils';
import { Stop } from './Stop';

interface Props {
  plan: RoutePlan;
  onChooseDay: (day: string) => void;
}

export function Itinerary({ plan, onChooseDay }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useOnline();
  const isVisited = useIsVisited();
  // Offline, the last plan is all there is.
  const stops = plan.stops.filter(
    ({ sale }) => !isVisited(sale) && !hasEnded(sale, now),
  );
  const [next] = stops;
  if (!next) {
    return <NoStops />;
  }

  const today = todayAtSale(next.arrivesAt, now);
  const estimated = stops.filter(({ leg }) => leg.isStraightLine).length;
  const isAllEstimated = estimated === stops.length;
  return (
    <FormLayout>
      <ChipGroup
        exclusive
        label={t('market.route.day')}
        hint={t('market.route.pace', { minutes: MINUTES_PER_STOP })}
      >
        {plan.days.map(day => (
          <Chip
            key={day}
            exclusive
            label={upperFirst(nameDay(day, today))}
            selected={day === plan.day}
            disabled={!isOnline && day !== plan.day}
            onPress={() => onChooseDay(day)}
          />
        ))}
      </ChipGroup>
      {estimated > 0 && (
        <Banner
          icon={Info}
          message={t(
            `market.route.${isAllEstimated ? 'straightLines' : 'someStraightLines'}`,
          )}
        />
      )}
      {stops.map((stop, index) => (
        <Stop key={stop.sale.id} stop={stop} number={index + 1} />
      ))}
      {plan.leftOut > 0 && (
        <AppText tone="soft">
          {t('market.route.leftOut', { count: plan.leftOut })}
        </AppText>
      )}
    </FormLayout>
  );
}

function NoStops() {
  const { t } = useTranslation();
  const goToTab = useGoToTab();
  return (
    <EmptyState
      icon={Route}
      title={t('market.route.nothing')}
      hint={t('market.route.nothingHint')}
      action={{
        label: t('market.saved.openMap'),
        onPress: () => goToTab('Map'),
      }}
    />
  );
}
