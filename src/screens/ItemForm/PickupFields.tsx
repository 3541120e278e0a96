import MyLocation from '@material-design-icons/svg/filled/my_location.svg';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TEXT_LENGTH } from '#domain/limits';
import type { SaleCard } from '#domain/sale';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { FieldAnchor } from '../../components/posting/FieldAnchor';
import { showToast } from '../../libs/feedback/toast';
import type { ItemValues } from '../../libs/items/item-values';
import { explainDenial } from '../../libs/posting/explain-denial';
import { maskingHint } from '../../libs/posting/masking-hint';
import { locate } from '../../services/location.service';
import type { FieldProps } from './field-props';
import { SelectField } from './SelectField';

export const SaleField = memo(function SaleLink({
  form,
  saleId,
  ownSales = [],
}: FieldProps & { saleId: string; ownSales?: SaleCard[] }) {
  const { t } = useTranslation();
  const options = ownSales
    .filter(sale => sale.status === 'active' || sale.id === saleId)
    .map(sale => ({ value: sale.id, label: sale.title }));
  // The select would clear a link whose sale has not loaded.
  if (saleId && !options.some(option => option.value === saleId)) {
    options.push({ value: saleId, label: t('market.form.yourSale') });
  }

  return (
    options.length > 0 && (
      <SelectField
        label={t('market.form.sale')}
        emptyLabel={t('market.form.noSale')}
        hint={saleId && t('market.form.atSaleHint')}
        options={options}
        value={saleId}
        onChange={chosen => form.setValue('saleId', chosen)}
      />
    )
  );
});

export const PlaceField = memo(function OwnPlace({
  form,
  isLocated,
  isEdit,
  error,
}: FieldProps & { isLocated: boolean; isEdit: boolean }) {
  const { t } = useTranslation();
  const [isLocating, setIsLocating] = useState(false);

  async function placeHere() {
    setIsLocating(true);
    const fix = await locate('area');
    setIsLocating(false);
    if (fix.status === 'found') {
      form.setValue('point', fix.point);
    } else if (fix.status === 'denied') {
      await explainDenial('location');
    } else {
      showToast(t('posting.where.noLocation'));
    }
  }

  if (isLocated) {
    return (
      <Banner
        icon={MyLocation}
        title={t('market.form.located')}
        message={t('market.form.placeHint')}
        action={{
          label: t('market.form.changePlace'),
          onPress: () => form.setValue('point', null),
        }}
      />
    );
  }
  return (
    <FieldAnchor name="postalCode" style={styles.place}>
      <FormTextField
        control={form.control}
        name="postalCode"
        label={t('posting.where.postalCode')}
        hint={t(isEdit ? 'market.form.keptPlaceHint' : 'market.form.placeHint')}
        error={error}
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
      />
      <Button
        compact
        variant="outline"
        icon={MyLocation}
        label={t('posting.where.useLocation')}
        busy={isLocating}
        onPress={placeHere}
        style={styles.locate}
      />
    </FieldAnchor>
  );
});

export const PickupNotesField = memo(function Notes({
  form,
  pickupNotes,
  error,
}: FieldProps & Pick<ItemValues, 'pickupNotes'>) {
  const { t } = useTranslation();
  return (
    <FieldAnchor name="pickupNotes">
      <FormTextField
        multiline
        control={form.control}
        name="pickupNotes"
        label={t('market.form.notes')}
        placeholder={t('market.form.notesExample')}
        maxCharacters={TEXT_LENGTH.pickupNotes.max}
        hint={maskingHint(pickupNotes)}
        error={error}
      />
    </FieldAnchor>
  );
});

const styles = StyleSheet.create({
  place: { gap: 10 },
  locate: { alignSelf: 'flex-start' },
});
