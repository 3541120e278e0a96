import { View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../libs/theme/measures';
import { themedStyles } from '../libs/theme/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props<Value> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(tab => {
        const isChosen = tab.value === value;
        return (
          <Tappable
            key={tab.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isChosen && styles.chosen]}
          >
            <AppText
              variant="control"
              tone={isChosen ? 'text' : 'muted'}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {tab.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
  tab: {
    flex: 1,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: palette.page,
  },
  chosen: { borderBottomColor: palette.action },
}));
