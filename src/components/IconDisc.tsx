import { View } from 'react-native';
import { RADIUS } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { Icon, type IconSource } from './Icon';

interface Props {
  icon: IconSource;
  size?: number;
}

/** A brand icon on a warm disc. */
export function IconDisc({ icon, size = 40 }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon source={icon} size={size / 2} tone="brandIcon" />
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
