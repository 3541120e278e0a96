import Block from '@material-design-icons/svg/filled/block.svg';
import Bug from '@material-design-icons/svg/filled/bug_report.svg';
import Flag from '@material-design-icons/svg/filled/flag.svg';
import Mail from '@material-design-icons/svg/filled/mail.svg';
import Place from '@material-design-icons/svg/filled/place.svg';
import Storefront from '@material-design-icons/svg/filled/storefront.svg';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OperatorContact } from '../../components/account/OperatorContact';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { IconDisc } from '../../components/IconDisc';
import { Screen } from '../../components/Screen';
import { SPACE } from '../../libs/theme/measures';

const TOPIC_ICONS = {
  location: Place,
  contact: Mail,
  activity: Storefront,
  diagnostics: Bug,
  prohibited: Block,
  abusive: Flag,
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('account.privacy.title')} />}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        <AppText role="heading" variant="title">
          {t('account.privacy.collected')}
        </AppText>
        <Topic name="location" />
        <Topic name="contact" />
        <Topic name="activity" />
        <Topic name="diagnostics" />
        <AppText>{t('account.privacy.erasing')}</AppText>

        <AppText role="heading" variant="title" style={styles.laterHeading}>
          {t('account.privacy.rules')}
        </AppText>
        <Topic name="prohibited" />
        <Topic name="abusive" />
        <AppText>{t('account.privacy.enforcement')}</AppText>
        <OperatorContact />
      </ScrollView>
    </Screen>
  );
}

function Topic({ name }: { name: keyof typeof TOPIC_ICONS }) {
  const { t } = useTranslation();
  return (
    <View style={styles.topic}>
      <IconDisc icon={TOPIC_ICONS[name]} />
      <View style={styles.words}>
        <AppText variant="calloutStrong">
          {t(`account.privacy.${name}.title`)}
        </AppText>
        <AppText tone="soft">{t(`account.privacy.${name}.text`)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.field, padding: SPACE.page },
  laterHeading: { marginTop: SPACE.section - SPACE.field },
  topic: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: 2 },
});
