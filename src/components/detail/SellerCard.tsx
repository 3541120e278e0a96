import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PublicUser } from '#domain/user';
import { RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Tappable } from '../Tappable';

interface Props {
  /** The card keeps its room until the seller is known. */
  seller: PublicUser | undefined;
  action?: ReactNode;
  /** In a preview, the card leads nowhere. */
  disabled?: boolean;
}

export function SellerCard({ seller, action, disabled }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  if (!seller) {
    return <View style={styles.card} />;
  }

  const { id: sellerId, displayName, avatarUrl, createdAt } = seller;
  const year = new Date(createdAt).getFullYear();
  return (
    <View style={styles.card}>
      <Tappable
        disabled={disabled}
        onPress={() => navigation.navigate('SellerProfile', { sellerId })}
        style={styles.seller}
      >
        <Avatar name={displayName} url={avatarUrl} size={44} />
        <View style={styles.words}>
          <AppText variant="calloutStrong" numberOfLines={2}>
            {displayName}
          </AppText>
          <AppText variant="hint" tone="soft">
            {t('sale.seller.since', { year })}
          </AppText>
        </View>
      </Tappable>
      {action}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    minHeight: 68,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  seller: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: { flex: 1 },
}));
