import Place from '@material-design-icons/svg/outlined/place.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { FormLayout } from '../../components/FormLayout';
import { LocationForm } from '../../components/search/LocationForm';
import { Sheet } from '../../components/Sheet';
import { useServerConfig } from '../../libs/queries/useServerConfig';
import { whereabouts } from '../../libs/search/whereabouts';
import { useStore } from '../../libs/utils/store.utils';

/** Lets someone whose device is not followed say that they are elsewhere. */
export function PlaceChip() {
  const { t } = useTranslation();
  const known = useStore(whereabouts);
  const isDemo = Boolean(useServerConfig()?.demoCentre);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  const isFollowed = known && !known.postalCode;
  const place = known?.postalCode ?? t('map.home');
  return (
    <>
      {!isDemo && !isFollowed && (
        <Chip
          floating
          icon={Place}
          label={place}
          spokenLabel={t('map.changePlace', { place })}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet
        visible={isOpen}
        title={t('onboarding.location.title')}
        onClose={close}
      >
        <FormLayout>
          <LocationForm onLocated={close} />
        </FormLayout>
      </Sheet>
    </>
  );
}
