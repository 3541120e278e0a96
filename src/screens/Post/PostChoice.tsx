import Chevron from '@material-design-icons/svg/filled/chevron_right.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconSource } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Tappable } from '../../components/Tappable';
import { RADIUS, SPACE } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';

interface Props {
  kind: 'sale' | 'item';
  icon: IconSource;
  onPress: () => void;
}

export function PostChoice({ kind, icon, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`posting.${kind}.name`);
  const pitch = t(`posting.${kind}.pitch`);
  return (
    <Tappable
      aria-label={name}
      accessibilityHint={pitch}
      onPress={onPress}
      style={styles.card}
    >
      <IconDisc icon={icon} size={56} />
      <View style={styles.words}>
        <AppText variant="heading">{name}</AppText>
        <AppText tone="soft">{pitch}</AppText>
      </View>
      <Icon source={Chevron} tone="muted" />
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    minHeight: 112,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACE.list,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  words: { flex: 1, gap: 2 },
}));
