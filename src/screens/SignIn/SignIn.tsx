import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { Header } from '../../components/Header';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { useGoBack } from '../../libs/hooks/useGoBack';
import { useUser } from '../../libs/session/session';
import { resumeWaitingTap } from '../../libs/session/useRequireAccount';
import type { StackProps } from '../../types/navigation.types';
import { EmailForm, type Mode } from './EmailForm';
import { GoogleButton } from './GoogleButton';

export function SignInScreen({ navigation }: StackProps<'SignIn'>) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<Mode>('signIn');
  const goBack = useGoBack();
  const isSignedIn = useUser() !== null;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSignedIn && isFocused) {
      goBack();
    }
  }, [isSignedIn, isFocused, goBack]);

  useEffect(() => resumeWaitingTap, []);

  return (
    <Screen header={<Header title={t(`account.${mode}.title`)} />}>
      <FormLayout>
        <View style={styles.welcome}>
          <Logo size={56} />
          <AppText variant="headline" align="center">
            {t(`account.${mode}.headline`)}
          </AppText>
          <AppText tone="soft" align="center">
            {t('account.signIn.pitch')}
          </AppText>
        </View>
        <EmailForm mode={mode} />
        <GoogleButton />
        <View>
          <Button
            variant="link"
            label={t(`account.${mode}.switch`)}
            onPress={() => setMode(mode === 'signIn' ? 'register' : 'signIn')}
          />
          <Button
            variant="link"
            label={t('account.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: 6, paddingBottom: 8 },
});
