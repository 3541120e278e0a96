import { View } from 'react-native';
import { RADIUS } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { AppText } from './AppText';
import { Photo } from './Photo';

interface Props {
  name: string;
  url?: string | null;
  size?: number;
}

export function Avatar({ name, url, size = 40 }: Props) {
  const styles = useStyles();
  const disc = [styles.disc, { width: size, height: size }];
  if (url) {
    return <Photo url={url} size="thumb" style={disc} />;
  }

  const [initial = ''] = name;
  return (
    <View aria-hidden style={disc}>
      <AppText
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.brandWash,
  },
}));
