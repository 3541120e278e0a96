import Locate from '@material-design-icons/svg/filled/my_location.svg';
import { memo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  addressKey,
  marksAddress,
  MAX_PIN_ACCURACY_M,
  type Pin,
} from '#domain/address-pin';
import type { Point } from '#domain/geo';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldNote } from '../../components/FieldNote';
import { PinPicker } from '../../components/map/PinPicker';
import { FieldAnchor } from '../../components/posting/FieldAnchor';
import { showToast } from '../../libs/feedback/toast';
import { explainDenial } from '../../libs/posting/explain-denial';
import type { SaleValues } from '../../libs/posting/sale-values';
import type { AddressLookup } from '../../libs/posting/useAddressLookup';
import { locate } from '../../services/location.service';
import { useHasStreets } from './useHasStreets';

type Placement = Point & Pick<Pin, 'placedBy' | 'isApproximate'>;

interface Props extends AddressLookup {
  form: UseFormReturn<SaleValues>;
}

export const PinField = memo(function PinOnMap({
  form,
  status,
  isPinOutdated,
  retry,
}: Props) {
  const { t } = useTranslation();
  const hasStreets = useHasStreets();
  const [isLocating, setIsLocating] = useState(false);
  const pin = useWatch({ control: form.control, name: 'pin' });

  function confirm({ lat, lng, placedBy, isApproximate }: Placement) {
    const latest = form.getValues();
    form.setValue('pin', {
      lat,
      lng,
      placedBy,
      isApproximate,
      address: addressKey(latest),
      isConfirmed: true,
      locality: marksAddress(latest.pin, latest)
        ? latest.pin?.locality
        : undefined,
    });
  }

  const moveTo = (point: Point) =>
    confirm({ ...point, placedBy: 'hand', isApproximate: !hasStreets(point) });

  async function pinHere() {
    setIsLocating(true);
    const fix = await locate('doorstep');
    setIsLocating(false);
    if (fix.status === 'denied') {
      await explainDenial('location');
    } else if (fix.status === 'unavailable') {
      showToast(t('posting.where.noLocation'));
    } else if (fix.accuracyM > MAX_PIN_ACCURACY_M) {
      showToast(t('posting.where.roughLocation'));
    } else {
      confirm({ ...fix.point, placedBy: 'gps', isApproximate: false });
    }
  }

  return (
    <FieldAnchor name="pin" style={styles.field}>
      {pin && !isPinOutdated && <PinPicker point={pin} onChange={moveTo} />}
      {pin && status === 'settled' && (
        <FieldNote
          hint={t(`posting.where.${remarkOn(pin, hasStreets(pin))}`)}
        />
      )}
      {pin && status === 'unconfirmed' && (
        <Banner
          kind="notice"
          message={t(`posting.where.${doubtAbout(pin, hasStreets(pin))}`)}
          action={{
            label: t('posting.where.confirm'),
            onPress: () => confirm(pin),
          }}
        />
      )}
      {status === 'offline' && (
        <FieldNote hint={t('posting.where.lookupLater')} />
      )}
      {status === 'failed' && (
        <Banner
          kind="error"
          message={t('posting.where.lookupFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <Button
        variant="link"
        icon={Locate}
        label={t('posting.where.useLocation')}
        busy={isLocating}
        onPress={pinHere}
        style={styles.locate}
      />
    </FieldAnchor>
  );
});

function remarkOn(pin: Pin, hasStreets: boolean) {
  if (pin.isApproximate) {
    return 'approximate';
  }
  return pin.placedBy === 'geocoder' && hasStreets ? 'found' : 'placed';
}

function doubtAbout(pin: Pin, hasStreets: boolean) {
  if (pin.placedBy !== 'geocoder') {
    return 'changed';
  }
  return hasStreets ? 'unsure' : 'unsureWithoutMap';
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  locate: { alignSelf: 'flex-start', marginVertical: -8 },
});
