import More from '@material-design-icons/svg/filled/more_horiz.svg';
import Rain from '@material-design-icons/svg/outlined/thunderstorm.svg';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { SaleCard } from '#domain/sale';
import { MenuShortcut, OwnerBar, Shortcut } from '../detail/OwnerBar';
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
    <OwnerBar main={main} busy={isBusy}>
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
    </OwnerBar>
  );
}
