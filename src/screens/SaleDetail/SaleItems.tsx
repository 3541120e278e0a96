import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ItemCard } from '#domain/item';
import { AppText } from '../../components/AppText';
import { FullBleed } from '../../components/detail/FullBleed';
import { ItemTile } from '../../components/item/ItemTile';
import { SPACE } from '../../libs/theme/measures';

export function SaleItems({ items }: { items: ItemCard[] }) {
  const { t } = useTranslation();
  if (items.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('sale.items')}
      </AppText>
      <FullBleed>
        <FlatList
          horizontal
          data={items}
          renderItem={({ item }) => <ItemTile compact item={item} />}
          contentContainerStyle={styles.shelf}
        />
      </FullBleed>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  shelf: { gap: 12, paddingHorizontal: SPACE.page },
});
