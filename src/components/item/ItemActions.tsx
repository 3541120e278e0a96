import More from '@material-design-icons/svg/filled/more_horiz.svg';
import Delete from '@material-design-icons/svg/outlined/delete.svg';
import Edit from '@material-design-icons/svg/outlined/edit.svg';
import Sold from '@material-design-icons/svg/outlined/sell.svg';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemCard } from '#domain/item';
import { askToConfirm } from '../../libs/feedback/confirm';
import { showToast } from '../../libs/feedback/toast';
import { changeOwnItem, deleteOwnItem } from '../../libs/items/own-items';
import { useUser } from '../../libs/session/session';
import { describeError } from '../../libs/utils/error.utils';
import { ActionMenu } from '../ActionMenu';
import { Button } from '../Button';
import { MenuShortcut, OwnerBar, Shortcut } from '../detail/OwnerBar';
import type { IconSource } from '../Icon';
import { IconButton, type IconButtonProps } from '../IconButton';

interface Props {
  item: ItemCard;
  onDeleted?: () => void;
}

/** What a seller can do to their own item. What is not possible now is absent. */
function useItemActions({ item, onDeleted }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayPost = useUser()?.status === 'active';
  const isUnsold = item.status !== 'sold';

  const confirmed = (
    name: 'sold' | 'delete',
    icon: IconSource,
    work: () => Promise<void>,
  ) => ({
    icon,
    label: t(`market.own.${name}.action`),
    destructive: name === 'delete',
    async onPress() {
      const words = t(`market.own.${name}`, { returnObjects: true });
      const isSure = await askToConfirm({
        title: words.question,
        message: words.warning,
        confirmLabel: words.confirm,
        destructive: name === 'delete',
      });
      if (isSure) {
        showToast(await work().then(() => words.done, describeError));
      }
    },
  });

  const edit = {
    icon: Edit,
    label: t('posting.own.edit'),
    onPress: () => navigation.navigate('ItemForm', { itemId: item.id }),
  };
  const sell = () => changeOwnItem(item.id, { status: 'sold' });
  const erase = () => deleteOwnItem(item.id).then(onDeleted);
  return {
    edit: mayPost && isUnsold && edit,
    markSold: isUnsold && confirmed('sold', Sold, sell),
    remove: confirmed('delete', Delete, erase),
  };
}

/** The seller's bar under their item. */
export function ItemActions(props: Props) {
  const { t } = useTranslation();
  const { edit, markSold, remove } = useItemActions(props);
  if (!markSold) {
    return <Button {...remove} variant="danger" />;
  }
  return (
    <OwnerBar main={markSold}>
      {edit && <Shortcut {...edit} />}
      <MenuShortcut
        icon={More}
        label={t('posting.own.more')}
        title={props.item.title}
        actions={[remove]}
      />
    </OwnerBar>
  );
}

/** All of the seller's actions behind one icon. */
export function ItemActionsButton({
  variant,
  ...props
}: Props & Pick<IconButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { edit, markSold, remove } = useItemActions(props);
  const { title } = props.item;
  return (
    <>
      <IconButton
        icon={More}
        variant={variant}
        label={t('posting.own.manage', { title })}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        visible={isOpen}
        title={title}
        actions={compact([edit, markSold, remove])}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
