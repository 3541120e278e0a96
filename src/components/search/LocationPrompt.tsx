import Place from '@material-design-icons/svg/filled/place.svg';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLocating } from '../../libs/search/useSearchCentre';
import { RADIUS, SPACE } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { AppText } from '../AppText';
import { FormLayout } from '../FormLayout';
import { IconDisc } from '../IconDisc';
import { LoadingState } from '../LoadingState';
import { LocationForm } from './LocationForm';

/** Stands in for a search while there is no place to search around. */
export function LocationPrompt() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsLocating()) {
    return <LoadingState />;
  }
  return (
    <FormLayout contentContainerStyle={styles.centre}>
      <View style={styles.card}>
        <IconDisc icon={Place} size={64} />
        <AppText role="heading" variant="title" align="center">
          {t('onboarding.location.title')}
        </AppText>
        <AppText tone="soft" align="center">
          {t('onboarding.location.hint')}
        </AppText>
        <LocationForm />
      </View>
    </FormLayout>
  );
}

const useStyles = themedStyles(palette => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: 400,
    alignItems: 'center',
    gap: 14,
    padding: SPACE.section,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
}));
