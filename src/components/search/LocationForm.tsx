import NearMe from '@material-design-icons/svg/filled/near_me.svg';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { geoApi } from '#domain/api/geo';
import {
  areaSearched,
  findDevice,
  settleAt,
} from '../../libs/search/whereabouts';
import { SPACE } from '../../libs/theme/measures';
import { describeError } from '../../libs/utils/error.utils';
import { callApi } from '../../services/api.service';
import { openSystemSettings } from '../../services/permissions.service';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface Props {
  onLocated?: () => void;
}

/** The two ways of saying where to look: the device's location, or a postal code. */
export function LocationForm({ onLocated }: Props) {
  const { t } = useTranslation();
  const device = useMutation({
    mutationFn: findDevice,
    onSuccess(outcome) {
      if (outcome === 'found') {
        areaSearched.set(null);
        onLocated?.();
      }
    },
  });
  const toSettings = openSystemSettings && {
    label: t('onboarding.location.settings'),
    onPress: openSystemSettings,
  };

  return (
    <View style={styles.form}>
      <Button
        variant="brand"
        icon={NearMe}
        label={t('onboarding.location.useDevice')}
        busy={device.isPending}
        onPress={device.mutate}
      />
      {device.data && device.data !== 'found' && (
        <Banner
          kind="notice"
          message={t(`onboarding.location.${device.data}`)}
          action={device.data === 'denied' ? toSettings : undefined}
        />
      )}
      <PostalCodeField onLocated={onLocated} />
    </View>
  );
}

function PostalCodeField({ onLocated }: Props) {
  const { t } = useTranslation();
  const [postalCode, setPostalCode] = useState('');
  const lookup = useMutation({
    mutationFn: () => callApi(geoApi.geocode, { body: { postalCode } }),
    onSuccess(place) {
      settleAt(place);
      onLocated?.();
    },
  });

  return (
    <TextField
      label={t('onboarding.location.postalCode')}
      value={postalCode}
      onChangeText={setPostalCode}
      onSubmitEditing={() => lookup.mutate()}
      error={lookup.error ? describeError(lookup.error) : undefined}
      autoComplete="postal-code"
      autoCapitalize="characters"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      enterKeyHint="go"
      accessory={
        <Button
          compact
          label={t('onboarding.location.go')}
          busy={lookup.isPending}
          onPress={lookup.mutate}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  form: { alignSelf: 'stretch', gap: SPACE.field },
});
