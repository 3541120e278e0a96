import Changed from '@material-design-icons/svg/outlined/edit_calendar.svg';
import Ended from '@material-design-icons/svg/outlined/event_busy.svg';
import Unseen from '@material-design-icons/svg/outlined/visibility_off.svg';
import { useTranslation } from 'react-i18next';
import type { SaleCard } from '#domain/sale';
import { hasEnded } from '#domain/sale-state';
import { Banner } from '../../components/Banner';
import { useFromNow } from '../../libs/clock/useNow';
import { formatBlock } from '../../libs/utils/time.utils';

interface Props {
  sale: SaleCard;
  isOwn: boolean;
  onRetry?: () => void;
}

/** What to know before reading on. */
export function SaleNotice({ sale, isOwn, onRetry }: Props) {
  const { t } = useTranslation();
  const isOver = useFromNow(now => hasEnded(sale, now));
  const { status, dateChange } = sale;
  const isUnseen = status === 'draft' || status === 'hidden';

  return (
    <>
      {onRetry && (
        <Banner
          message={t('sale.notice.stale')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      {isUnseen && (
        <Banner
          kind="notice"
          icon={Unseen}
          title={t(`sale.notice.${status}`)}
          message={t(`sale.notice.${status}Hint`)}
        />
      )}
      {isOver && !isUnseen && (
        <Banner
          icon={Ended}
          title={t('sale.notice.ended')}
          message={t(`sale.notice.${isOwn ? 'endedOwnHint' : 'endedHint'}`)}
        />
      )}
      {dateChange && !isOver && <DateChangeNotice {...dateChange} />}
    </>
  );
}

function DateChangeNotice({ kind, was }: NonNullable<SaleCard['dateChange']>) {
  const { t } = useTranslation();
  const lines = was.map(block =>
    t(`sale.notice.${kind}From`, { block: formatBlock(block) }),
  );
  return (
    <Banner
      kind="notice"
      icon={Changed}
      title={t(`sale.notice.${kind}`, { count: was.length })}
      message={lines.join('\n')}
    />
  );
}
