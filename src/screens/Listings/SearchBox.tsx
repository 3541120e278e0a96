import Clear from '@material-design-icons/svg/filled/cancel.svg';
import Search from '@material-design-icons/svg/filled/search.svg';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { RADIUS, TOUCH_TARGET } from '../../libs/theme/measures';
import { themedStyles, usePalette } from '../../libs/theme/theme';
import { TYPE } from '../../libs/theme/typography';

interface Props {
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={t('market.listings.search')}
        placeholder={t('market.listings.search')}
        placeholderTextColor={palette.soft}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.besideClear]}
      />
      <View style={styles.icon}>
        <Icon source={Search} size={20} tone="soft" />
      </View>
      {value !== '' && (
        <IconButton
          icon={Clear}
          size={18}
          tone="soft"
          label={t('market.listings.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  box: { flex: 1, justifyContent: 'center' },
  input: {
    ...TYPE.callout,
    minHeight: TOUCH_TARGET,
    paddingLeft: 38,
    borderRadius: RADIUS.thumb,
    backgroundColor: palette.card,
    color: palette.text,
  },
  besideClear: { paddingRight: TOUCH_TARGET },
  icon: { position: 'absolute', left: 11, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
