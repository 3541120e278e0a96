import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconSource } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import type { TabRoutes } from '../types/navigation.types';

export interface TabButtonProps {
  name: keyof TabRoutes;
  icon: IconSource;
  isChosen: boolean;
  /** How many new things wait behind the tab. */
  count?: number;
  onPress: () => void;
}

export function TabButton({
  name,
  icon,
  isChosen,
  count = 0,
  onPress,
}: TabButtonProps) {
  const { t } = useTranslation();
  const tone = isChosen ? 'action' : 'muted';
  const label = t(`common.tabs.${name}`);
  return (
    <Tappable
      role="tab"
      aria-label={count > 0 ? t('common.withNew', { label, count }) : label}
      aria-selected={isChosen}
      // Five labels cannot grow, so iOS enlarges one under a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon source={icon} size={26} tone={tone} />
      <AppText
        variant="badge"
        tone={tone}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </AppText>
      <CountBadge count={count} style={styles.count} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 8 },
  label: { fontSize: 12, lineHeight: 15, textTransform: 'uppercase' },
  count: { position: 'absolute', top: 3, left: '50%', marginLeft: 5 },
});
