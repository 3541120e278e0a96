import { useRef } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../libs/theme/measures';
import type { Action } from '../types/action.types';
import type { IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends Action {
  icon?: IconSource;
  destructive?: boolean;
}

interface Props {
  visible: boolean;
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}

export function ActionMenu({ actions, ...sheet }: Props) {
  const chosen = useRef<MenuAction>(null);

  function runChosen() {
    chosen.current?.onPress();
    chosen.current = null;
  }

  function choose(action: MenuAction) {
    chosen.current = action;
    sheet.onClose();
    // iOS drops a dialog or picker that opens while the sheet is still leaving.
    if (Platform.OS !== 'ios') {
      runChosen();
    }
  }

  return (
    <Sheet {...sheet} onDismiss={runChosen}>
      <ScrollView contentContainerStyle={styles.actions}>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            destructive={action.destructive}
            right={null}
            onPress={() => choose(action)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACE.page, paddingBottom: 12 },
});
