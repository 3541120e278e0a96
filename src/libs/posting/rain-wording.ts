import type { RainPlan } from '#domain/rain-plans';
import { moveReveal } from '#domain/rescheduling';
import type { SaleCard } from '#domain/sale';
import { firstStartOf, toSpan, type DateBlock } from '#domain/sale-dates';
import { wallClockAt } from '#domain/wall-clock';
import { askToConfirm } from '../feedback/confirm';
import { t } from '../i18n/i18n';
import { formatBlock, formatDay, formatTime } from '../utils/time.utils';

export function nameRainPlan(plan: RainPlan): string {
  return plan.kind === 'cancel'
    ? t('posting.rain.cancel', { day: formatDay(plan.day) })
    : t(`posting.rain.${plan.kind}`);
}

/** Shows the hours that a plan leaves, and the reveal that moves with them. */
export function confirmRainPlan(sale: SaleCard, plan: RainPlan, now: number) {
  const { timeZone } = sale;
  const spanOf = (block: DateBlock) => toSpan(block, timeZone);
  const ahead = plan.dates.filter(block => spanOf(block).end > now);
  const lines = [t('posting.rain.hours'), ...ahead.map(formatBlock)];

  if (sale.addressBlurred && sale.revealAt) {
    const opening = {
      from: firstStartOf(sale.dates.map(spanOf)),
      to: firstStartOf(plan.dates.map(spanOf)),
    };
    const moved = moveReveal(Date.parse(sale.revealAt), opening, timeZone);
    const revealAt = wallClockAt(moved, timeZone);
    const when = { day: formatDay(revealAt), time: formatTime(revealAt) };
    lines.push('', t('posting.rain.reveal', when));
  }

  return askToConfirm({
    title: t('posting.rain.question', { plan: nameRainPlan(plan) }),
    message: lines.join('\n'),
    confirmLabel: t('posting.rain.confirm'),
    cancelLabel: t('posting.rain.keep'),
  });
}
