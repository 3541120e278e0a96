import Share from '@material-design-icons/svg/filled/ios_share.svg';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasEnded, withoutAddress } from '#domain/sale-state';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SaleActions } from '../../components/posting/SaleActions';
import { SaleView } from '../../components/sale/SaleView';
import { FollowButton } from '../../components/saved/FollowButton';
import { HeartButton } from '../../components/saved/HeartButton';
import { useMessageSeller } from '../../libs/chat/useMessageSeller';
import { useFromNow } from '../../libs/clock/useNow';
import { useGoBack } from '../../libs/hooks/useGoBack';
import { useServerConfig } from '../../libs/queries/useServerConfig';
import { addToCalendar, shareSale } from '../../libs/sale/sharing';
import { useUser } from '../../libs/session/session';
import type { Action } from '../../types/action.types';
import type { OpenedSale } from '../../types/sale.types';
import { SaleItems } from './SaleItems';
import { SaleNotice } from './SaleNotice';
import { ShopperActions } from './ShopperActions';
import { ShopperFooter } from './ShopperFooter';

interface Props {
  sale: OpenedSale;
  isNew: boolean;
  /** Given when what is shown could not be refreshed. */
  onRetry?: () => void;
}

/** The sale with everything that this viewer can do about it. */
export function LiveSale({ sale: cached, isNew, onRetry }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const config = useServerConfig();
  const chat = useMessageSeller('sale', cached.id);
  const isOwn = useUser()?.id === cached.sellerId;
  const isOver = useFromNow(now => hasEnded(cached, now));
  const sale: OpenedSale = isOver && !isOwn ? withoutAddress(cached) : cached;
  const isPublic = sale.status === 'active' || sale.status === 'ended';
  const canAsk = !isOver && sale.street === undefined;

  const renderActions = (variant: 'plain' | 'overPhoto') => (
    <>
      <IconButton
        icon={Share}
        size={22}
        variant={variant}
        label={t('sale.share.label')}
        onPress={() => shareSale(sale, config?.publicUrl)}
      />
      <HeartButton targetType="sale" target={sale} variant={variant} />
    </>
  );

  const slots = {
    top: <SaleNotice sale={sale} isOwn={isOwn} onRetry={onRetry} />,
    hours: isPublic && !isOver && (
      <FactLink
        label={t('sale.hours.addToCalendar')}
        onPress={() => addToCalendar(sale.id)}
      />
    ),
    place: canAsk && !isOwn && (
      <FactLink label={t('sale.where.ask')} onPress={chat.askForAddress} />
    ),
    seller: sale.seller && <FollowButton seller={sale.seller} />,
    bottom: (
      <>
        <SaleItems items={sale.items ?? []} />
        {!isOwn && <ShopperActions sale={sale} />}
      </>
    ),
  };

  return (
    <SaleView
      sale={sale}
      isNew={isNew}
      isOwn={isOwn}
      slots={slots}
      actions={isPublic ? renderActions : undefined}
      footer={
        isOwn ? (
          <SaleActions sale={sale} onDeleted={goBack} />
        ) : (
          <ShopperFooter
            sale={sale}
            isOpeningThread={chat.busy}
            onMessage={chat.message}
          />
        )
      }
    />
  );
}

function FactLink(action: Action) {
  return <Button {...action} variant="link" style={styles.link} />;
}

const styles = StyleSheet.create({
  // Its touch target reaches into the gaps around it.
  link: { alignSelf: 'flex-start', marginTop: -8, marginBottom: -12 },
});
