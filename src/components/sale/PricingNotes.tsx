import Payments from '@material-design-icons/svg/filled/payments.svg';
import { useTranslation } from 'react-i18next';
import { splitAtPhrases } from '../../libs/utils/pricing-notes.utils';
import { AppText } from '../AppText';
import { FactRow } from '../FactRow';

export function PricingNotes({ notes }: { notes: string }) {
  const { t } = useTranslation();
  return (
    <FactRow icon={Payments} label={t('sale.pricingNotes')}>
      <AppText selectable>
        {splitAtPhrases(notes).map(({ text, isPhrase }, index) =>
          isPhrase ? (
            <AppText key={index} variant="labelStrong">
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    </FactRow>
  );
}
