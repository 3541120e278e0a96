import { useTranslation } from 'react-i18next';
import { BLUR_METRES } from '#domain/limits';
import { REVEAL_CHOICES } from '#domain/reveal';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldAnchor } from '../../components/posting/FieldAnchor';
import { ToggleRow } from '../../components/ToggleRow';
import { revealAtOf } from '../../libs/posting/sale-values';
import { formatDay, formatTime } from '../../libs/utils/time.utils';
import { push } from '../../services/push.service';
import { formPart } from './form-part';

const MANUAL_HINT = push.remindsWhenClosed
  ? 'posting.privacy.remindedHint'
  : 'posting.privacy.manualHint';

export const PrivacyFields = formPart(
  ['addressBlurred', 'reveal', 'dates', 'pin'],
  function Privacy({ form, values, errors }) {
    const { t } = useTranslation();
    const { addressBlurred, reveal } = values;
    const revealAt = revealAtOf(values);

    const blurHint = addressBlurred
      ? t('posting.privacy.blurOn', { metres: BLUR_METRES.circleRadius })
      : t('posting.privacy.blurOff');
    const revealHint = revealAt
      ? t('posting.privacy.timedHint', {
          day: formatDay(revealAt),
          time: formatTime(revealAt),
        })
      : t(reveal ? MANUAL_HINT : 'posting.privacy.keptHint');

    return (
      <>
        <ToggleRow
          label={t('posting.privacy.blur')}
          hint={blurHint}
          value={addressBlurred}
          onChange={isOn => form.setValue('addressBlurred', isOn)}
        />
        {addressBlurred && (
          <FieldAnchor name="reveal">
            <ChipGroup
              exclusive
              label={t('posting.privacy.reveal')}
              hint={revealHint}
              error={errors.reveal}
            >
              {REVEAL_CHOICES.map(choice => (
                <Chip
                  key={choice}
                  exclusive
                  label={t(`posting.privacy.choices.${choice}`)}
                  selected={choice === reveal}
                  onPress={() => form.setValue('reveal', choice)}
                />
              ))}
            </ChipGroup>
          </FieldAnchor>
        )}
      </>
    );
  },
);
