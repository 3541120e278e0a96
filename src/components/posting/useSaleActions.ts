import Edit from '@material-design-icons/svg/outlined/edit.svg';
import Delete from '@material-design-icons/svg/outlined/delete.svg';
import Move from '@material-design-icons/svg/outlined/event.svg';
import Cancel from '@material-design-icons/svg/outlined/event_busy.svg';
import End from '@material-design-icons/svg/outlined/do_not_disturb_on.svg';
import Publish from '@material-design-icons/svg/outlined/publish.svg';
import Again from '@material-design-icons/svg/outlined/replay.svg';
import Reveal from '@material-design-icons/svg/outlined/visibility.svg';
import Blur from '@material-design-icons/svg/outlined/visibility_off.svg';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { rainPlans } from '#domain/rain-plans';
import type { SaleCard } from '#domain/sale';
import type { SaleChanges } from '#domain/sale-input';
import { hasEnded } from '#domain/sale-state';
import { mentionsAddress } from '#domain/street';
import { useNow } from '../../libs/clock/useNow';
import { askToConfirm } from '../../libs/feedback/confirm';
import { showToast } from '../../libs/feedback/toast';
import { t } from '../../libs/i18n/i18n';
import { changeOwnSale, deleteOwnSale } from '../../libs/posting/own-sales';
import { confirmRainPlan, nameRainPlan } from '../../libs/posting/rain-wording';
import { usableZone } from '../../libs/posting/sale-zone';
import { useUser } from '../../libs/session/session';
import { describeError } from '../../libs/utils/error.utils';
import type { MenuAction } from '../ActionMenu';
import type { IconSource } from '../Icon';

function describeBlurring({ title, pricingNotes, street = '' }: SaleCard) {
  const isInText = [title, pricingNotes].some(text =>
    mentionsAddress(text, street),
  );
  return t(`posting.own.blur.${isInText ? 'stillInText' : 'done'}`);
}

/** What a seller can do to their own sale. What is not possible now is absent. */
export function useSaleActions(sale: SaleCard, onDeleted?: () => void) {
  const navigation = useNavigation();
  const now = useNow();
  const [isBusy, setIsBusy] = useState(false);
  const mayPost = useUser()?.status === 'active';
  const isDraft = sale.status === 'draft';
  const isOver = !isDraft && hasEnded(sale, now);
  const isLive = !isDraft && !isOver;

  async function run(work: () => Promise<void>, done: string) {
    setIsBusy(true);
    showToast(await work().then(() => done, describeError));
    setIsBusy(false);
  }

  const change = (changes: SaleChanges) => () =>
    changeOwnSale(sale.id, changes);

  const confirmed = (
    name: 'reveal' | 'end' | 'delete',
    icon: IconSource,
    work: () => Promise<void>,
  ) => ({
    icon,
    label: t(`posting.own.${name}.action`),
    destructive: name === 'delete',
    async onPress() {
      const isSure = await askToConfirm({
        title: t(`posting.own.${name}.question`),
        message: t(`posting.own.${name}.warning`),
        confirmLabel: t(`posting.own.${name}.confirm`),
        destructive: name !== 'reveal',
      });
      if (isSure) {
        await run(work, t(`posting.own.${name}.done`));
      }
    },
  });

  const zoned = { ...sale, timeZone: usableZone(sale.timeZone) };
  const plans = isLive && mayPost ? rainPlans(zoned, now) : [];
  const rain = plans.map((plan): MenuAction => ({
    icon: plan.kind === 'cancel' ? Cancel : Move,
    label: nameRainPlan(plan),
    async onPress() {
      if (await confirmRainPlan(zoned, plan, now)) {
        await run(change({ dates: plan.dates }), t('posting.rain.done'));
      }
    },
  }));

  return {
    isBusy,
    rain,
    edit: mayPost &&
      !isOver && {
        icon: Edit,
        label: t('posting.own.edit'),
        onPress: () => navigation.navigate('SaleForm', { saleId: sale.id }),
      },
    publish: mayPost &&
      isDraft && {
        icon: Publish,
        label: t('posting.publish.now'),
        onPress: () =>
          run(change({ status: 'active' }), t('posting.sale.published')),
      },
    reveal:
      mayPost &&
      isLive &&
      sale.addressBlurred &&
      confirmed('reveal', Reveal, change({ addressBlurred: false })),
    blur: isLive &&
      !sale.addressBlurred && {
        icon: Blur,
        label: t('posting.own.blur.action'),
        onPress: () =>
          run(change({ addressBlurred: true }), describeBlurring(sale)),
      },
    postAgain: mayPost &&
      !isDraft &&
      sale.status !== 'hidden' && {
        icon: Again,
        label: t('posting.own.postAgain'),
        onPress: () =>
          navigation.navigate('SaleForm', { copyOf: sale.id, draftId: uuid() }),
      },
    end: isLive && confirmed('end', End, change({ status: 'ended' })),
    remove: confirmed('delete', Delete, () =>
      deleteOwnSale(sale.id).then(onDeleted),
    ),
  };
}
