import Home from '@material-design-icons/svg/outlined/home.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '#domain/user';
import { Button } from '../../components/Button';
import { FieldNote } from '../../components/FieldNote';
import { FormLayout } from '../../components/FormLayout';
import { ListRow } from '../../components/ListRow';
import { LocationForm } from '../../components/search/LocationForm';
import { RadiusField } from '../../components/search/RadiusField';
import { Sheet } from '../../components/Sheet';
import { changeFilters, useFilters } from '../../libs/search/filters';
import { lookAround, whereabouts } from '../../libs/search/whereabouts';
import { joinFacts } from '../../libs/utils/format.utils';
import { useProfileChange } from './useProfileChange';

export function HomeAreaRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const change = useProfileChange();
  const { radiusKm } = useFilters();
  const hasHome = user.homeLat !== null;
  const close = () => setIsOpen(false);

  function forgetHome() {
    close();
    change.mutate(
      { homeLat: null, homeLng: null },
      { onSuccess: () => whereabouts.clear().then(lookAround) },
    );
  }

  return (
    <>
      <ListRow
        icon={Home}
        title={t('account.area.title')}
        subtitle={joinFacts(
          t(hasHome ? 'account.area.homeSaved' : 'account.area.noHome'),
          t('common.travel.km', { km: radiusKm }),
        )}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('account.area.title')} onClose={close}>
        <FormLayout>
          <RadiusField
            value={radiusKm}
            onChange={km => changeFilters({ radiusKm: km })}
          />
          <LocationForm onLocated={close} />
          <FieldNote hint={t('account.area.hint')} />
          {hasHome && (
            <Button
              variant="link"
              label={t('account.area.forget')}
              onPress={forgetHome}
            />
          )}
        </FormLayout>
      </Sheet>
    </>
  );
}
