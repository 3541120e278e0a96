import Heart from '@material-design-icons/svg/filled/favorite.svg';
import PriceTag from '@material-design-icons/svg/filled/sell.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { IconDisc } from '../../components/IconDisc';
import { Screen } from '../../components/Screen';
import { LocationForm } from '../../components/search/LocationForm';
import { useGoBack } from '../../libs/hooks/useGoBack';
import { useUser } from '../../libs/session/session';
import { RADIUS, SPACE } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import type { StackProps } from '../../types/navigation.types';

const STEPS = ['welcome', 'account'] as const;
const ICONS = { welcome: PriceTag, account: Heart };

export function OnboardingScreen({ navigation }: StackProps<'Onboarding'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const finish = useGoBack();
  const [step, setStep] = useState<(typeof STEPS)[number]>('welcome');
  const afterLocation = useUser() ? finish : () => setStep('account');

  return (
    <Screen>
      <Button
        variant="link"
        label={t('onboarding.skip')}
        onPress={finish}
        style={styles.skip}
      />
      <FormLayout contentContainerStyle={styles.page}>
        <View style={styles.pitch}>
          <IconDisc icon={ICONS[step]} size={140} />
          <AppText
            role="heading"
            variant="headline"
            align="center"
            style={styles.title}
          >
            {t(`onboarding.${step}.title`)}
          </AppText>
          <AppText variant="body" tone="soft" align="center">
            {t(`onboarding.${step}.text`)}
          </AppText>
          <View aria-hidden style={styles.dots}>
            {STEPS.map(name => (
              <View
                key={name}
                style={[styles.dot, name === step && styles.currentDot]}
              />
            ))}
          </View>
        </View>
        {step === 'welcome' ? (
          <LocationForm onLocated={afterLocation} />
        ) : (
          <>
            <Button
              variant="brand"
              label={t('onboarding.account.signIn')}
              onPress={() => navigation.replace('SignIn')}
            />
            <Button
              variant="outline"
              label={t('onboarding.account.browse')}
              onPress={finish}
            />
          </>
        )}
      </FormLayout>
    </Screen>
  );
}

const useStyles = themedStyles(palette => ({
  skip: { alignSelf: 'flex-end', marginTop: 6, marginRight: SPACE.list },
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingTop: 0,
    paddingBottom: 32,
  },
  pitch: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 12,
  },
  title: { marginTop: 20 },
  dots: { flexDirection: 'row', gap: 8, marginVertical: 16 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.placeholder,
  },
  currentDot: { width: 24, backgroundColor: palette.brand },
}));
