import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { ChatListener } from '../components/chat/ChatListener';
import { PALETTES } from '../libs/theme/palettes';
import { useScheme, type Scheme } from '../libs/theme/theme';
import { joinFacts } from '../libs/utils/format.utils';
import { recoverFocus } from '../services/focus.service';
import { hideSplash } from '../services/splash.service';
import { LINKS } from './links';
import { RootStack } from './RootStack';

function navigationTheme(scheme: Scheme): Theme {
  const { page } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: page, card: page },
  };
}

export function Navigation() {
  const { t } = useTranslation();
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  const [isReady, setIsReady] = useState(false);

  function begin() {
    setIsReady(true);
    void hideSplash();
  }

  return (
    <NavigationContainer
      linking={LINKS}
      theme={theme}
      onReady={begin}
      onStateChange={recoverFocus}
      documentTitle={{
        formatter: options => joinFacts(options?.title, t('common.appName')),
      }}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <RootStack />
      {isReady && <ChatListener />}
    </NavigationContainer>
  );
}
