import Arrow from '@material-design-icons/svg/filled/near_me.svg';
import Warning from '@material-design-icons/svg/outlined/schedule.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RouteStop } from '#domain/api/saved';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SaleRow } from '../../components/sale/SaleRow';
import { VisitedButton } from '../../components/saved/VisitedButton';
import { useDirections } from '../../libs/sale/useDirections';
import { formatDistance, formatTravel } from '../../libs/utils/format.utils';
import { withZone } from '../../libs/utils/hours.utils';
import { formatTime } from '../../libs/utils/time.utils';

export function Stop({ stop, number }: { stop: RouteStop; number: number }) {
  const { t } = useTranslation();
  const { sale, leg, arrivesAt, isClosed } = stop;
  const time = withZone(formatTime(arrivesAt), arrivesAt, sale.timeZone);
  const distance = formatDistance(leg.distanceM);
  const drive = leg.isStraightLine
    ? t('market.route.straightLine', { distance })
    : formatTravel({ ...leg, approximate: sale.addressBlurred });

  return (
    <View style={styles.stop}>
      <AppText role="heading" aria-level={2} variant="calloutStrong">
        {t('market.route.arrive', { number, time })}
      </AppText>
      {isClosed && (
        <Banner
          kind="notice"
          icon={Warning}
          message={t('market.route.closed')}
        />
      )}
      <SaleRow sale={sale} place={drive} trailing={false} />
      {number === 1 && <NextStopActions {...stop} />}
    </View>
  );
}

function NextStopActions({ sale, leg }: RouteStop) {
  const { t } = useTranslation();
  const { startTrip, isChecking } = useDirections();
  return (
    <View style={styles.actions}>
      {sale.addressBlurred ? (
        <AppText variant="hint" tone="soft" style={styles.note}>
          {t('market.route.blurred')}
        </AppText>
      ) : (
        <Button
          compact
          icon={Arrow}
          label={t('sale.directions.label')}
          busy={isChecking}
          onPress={() => startTrip(sale, leg.durationS)}
          style={styles.main}
        />
      )}
      <VisitedButton sale={sale} />
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { gap: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  note: { flexGrow: 1, flexBasis: 120 },
  main: { flexGrow: 1 },
});
