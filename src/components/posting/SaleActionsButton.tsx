import More from '@material-design-icons/svg/filled/more_horiz.svg';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SaleCard } from '#domain/sale';
import { ActionMenu } from '../ActionMenu';
import { IconButton } from '../IconButton';
import { useSaleActions } from './useSaleActions';

/** All of the seller's actions behind one icon, for a row in a list. */
export function SaleActionsButton({ sale }: { sale: SaleCard }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { isBusy, publish, edit, reveal, blur, rain, postAgain, end, remove } =
    useSaleActions(sale);
  return (
    <>
      <IconButton
        icon={More}
        label={t('posting.own.manage', { title: sale.title })}
        disabled={isBusy}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        visible={isOpen}
        title={sale.title}
        actions={compact([
          publish,
          edit,
          reveal,
          blur,
          ...rain,
          postAgain,
          end,
          remove,
        ])}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
