import More from '@material-design-icons/svg/filled/more_horiz.svg';
import Rain from '@material-design-icons/svg/outlined/thunderstorm.svg';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SaleCard } from '#domain/sale';
import { COMPACT_FONT_SCALE } from '../../libs/theme/measures';
import type { Action } from '../../types/action.types';
import { ActionMenu, type MenuAction } from '../ActionMenu';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconSource } from '../Icon';
import { Tappable } from '../Tappable';
import { useSaleActions } from './useSaleActions';

interface Props {
  sale: SaleCard;
  onDeleted?: () => void;
}

/** The seller's bar under their own sale. */
export function SaleActions({ sale, onDeleted }: Props) {
  const { t } = useTranslation();
  const { isBusy, publish, edit, reveal, blur, rain, postAgain, end, remove } =
    useSaleActions(sale, onDeleted);
  const main = publish || reveal || edit || postAgain || remove;
  const others = compact([blur, postAgain, end, remove]).filter(
    action => action !== main,
  );

  return (
    <View style={styles.bar}>
      <Button
        label={main.label}
        busy={isBusy}
        onPress={main.onPress}
        style={styles.main}
      />
      {edit && edit !== main && <Shortcut {...edit} />}
      <MenuShortcut
        icon={Rain}
        label={t('posting.rain.title')}
        actions={rain}
      />
      <MenuShortcut
        icon={More}
        label={t('posting.own.more')}
        title={sale.title}
        actions={others}
      />
    </View>
  );
}

function Shortcut({ icon, label, onPress }: Action & { icon: IconSource }) {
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

function MenuShortcut({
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
