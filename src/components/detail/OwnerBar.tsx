import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../libs/theme/measures';
import type { Action } from '../../types/action.types';
import { ActionMenu, type MenuAction } from '../ActionMenu';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconSource } from '../Icon';
import { Tappable } from '../Tappable';

interface Props {
  main: Action;
  busy?: boolean;
  /** The shortcuts beside the main button. */
  children: ReactNode;
}

/** The seller's bar under their own sale or item. */
export function OwnerBar({ main, busy, children }: Props) {
  return (
    <View style={styles.bar}>
      <Button
        label={main.label}
        busy={busy}
        onPress={main.onPress}
        style={styles.main}
      />
      {children}
    </View>
  );
}

export function Shortcut({
  icon,
  label,
  onPress,
}: Action & { icon: IconSource }) {
  return (
    <Tappable onPress={() => onPress()} style={styles.shortcut}>
      <Icon source={icon} />
      <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Tappable>
  );
}

interface MenuShortcutProps {
  icon: IconSource;
  label: string;
  title?: string;
  actions: MenuAction[];
}

export function MenuShortcut({
  icon,
  label,
  title = label,
  actions,
}: MenuShortcutProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {actions.length > 0 && (
        <Shortcut icon={icon} label={label} onPress={() => setIsOpen(true)} />
      )}
      <ActionMenu
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  main: { flex: 1, marginRight: 4, paddingHorizontal: 12 },
  shortcut: { alignItems: 'center', justifyContent: 'center', gap: 2 },
});
