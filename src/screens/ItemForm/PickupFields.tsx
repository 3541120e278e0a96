import MyLocation from '@material-design-icons/svg/filled/my_location.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TEXT_LENGTH } from '#domain/limits';
import type { SaleCard } from '#domain/sale';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { FieldAnchor } from '../../components/posting/FieldAnchor';
import { showToast } from '../../libs/feedback/toast';
import { explainDenial } from '../../libs/posting/explain-denial';
import { locate } from '../../services/location.service';
import type { FieldProps } from './field-props';
import { SelectField } from './SelectField';

interface Props extends FieldProps {
  ownSales: SaleCard[];
  isEdit: boolean;
}

export function PickupFields(props: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SaleLink {...props} />
      {props.values.saleId === '' && <OwnPlace {...props} />}
      <FieldAnchor name="pickupNotes">
        <FormTextField
          multiline
          control={props.form.control}
          name="pickupNotes"
          label={t('market.form.notes')}
          placeholder={t('market.form.notesExample')}
          maxCharacters={TEXT_LENGTH.pickupNotes.max}
          error={props.errorAt('pickupNotes')}
        />
      </FieldAnchor>
    </>
  );
}

function SaleLink({ form, values: { saleId }, ownSales }: Props) {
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
}

function OwnPlace({ form, values, errorAt, isEdit }: Props) {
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

  if (values.point) {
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
        error={errorAt('postalCode')}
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
}

const styles = StyleSheet.create({
  place: { gap: 10 },
  locate: { alignSelf: 'flex-start' },
});
