import Place from '@material-design-icons/svg/outlined/place.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldNote } from '../../components/FieldNote';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { FieldAnchor } from '../../components/posting/FieldAnchor';
import { useStreetSuggestions } from '../../libs/posting/useAddressLookup';
import { formPart } from './form-part';

export const AddressFields = formPart(
  ['postalCode', 'street', 'pin'],
  function Address({ form, values, errors }) {
    const { t } = useTranslation();
    const suggestions = useStreetSuggestions(values);
    // With larger text, the street moves to a line of its own.
    const { fontScale } = useWindowDimensions();
    return (
      <View style={styles.fields}>
        <View style={styles.row}>
          <FieldAnchor
            name="postalCode"
            style={[styles.postalCode, { flexBasis: 100 * fontScale }]}
          >
            <FormTextField
              withoutNote
              control={form.control}
              name="postalCode"
              label={t('posting.where.postalCode')}
              error={errors.postalCode}
              autoComplete="postal-code"
              autoCapitalize="characters"
              autoCorrect={false}
              keyboardType="numbers-and-punctuation"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('street')}
            />
          </FieldAnchor>
          <FieldAnchor
            name="street"
            style={[styles.street, { flexBasis: 160 * fontScale }]}
          >
            <FormTextField
              control={form.control}
              name="street"
              label={t('posting.where.street')}
              placeholder={t('posting.where.streetExample')}
              error={errors.street}
              autoComplete="address-line1"
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="done"
            />
          </FieldAnchor>
        </View>
        <FieldNote error={errors.postalCode} />
        {suggestions.map(street => (
          <ListRow
            key={street}
            icon={Place}
            title={street}
            right={null}
            onPress={() => form.setValue('street', street)}
          />
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  fields: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  postalCode: { flexGrow: 1 },
  street: { flexGrow: 4 },
});
