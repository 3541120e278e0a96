import { StyleSheet, View } from 'react-native';
import type { Category } from '#domain/categories';
import { AppText } from '../AppText';
import { CategoryChips } from '../CategoryChips';
import { NewBadge } from '../NewBadge';

interface Props {
  title: string;
  categories: readonly Category[];
  /** The muted line under the title. */
  facts: string;
  isNew?: boolean;
}

export function DetailHeading({ title, categories, facts, isNew }: Props) {
  return (
    <View style={styles.heading}>
      <CategoryChips value={categories} />
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <View style={styles.facts}>
        {isNew && <NewBadge />}
        <AppText tone="muted" style={styles.words}>
          {facts}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
});
