import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { displayNameSchema, type User } from '#domain/user';
import { DisplayNameField } from '../../components/account/DisplayNameField';
import { OwnAccount } from '../../components/account/OwnAccount';
import { SubmitButton } from '../../components/account/SubmitButton';
import { FormLayout } from '../../components/FormLayout';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { askToConfirm } from '../../libs/feedback/confirm';
import { useCallForm } from '../../libs/hooks/useCallForm';
import { useGoBack } from '../../libs/hooks/useGoBack';
import { changeProfile } from '../../libs/session/account';
import { AvatarEditor } from './AvatarEditor';

const nameSchema = z.object({ displayName: displayNameSchema });

export function EditProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('account.edit.title')} />}>
      <OwnAccount>{user => <ProfileForm user={user} />}</OwnAccount>
    </Screen>
  );
}

function ProfileForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const form = useCallForm(
    nameSchema,
    { displayName: user.displayName },
    changes => changeProfile(changes).then(goBack),
  );

  const { isDirty, isSubmitting } = form.formState;
  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    const shouldDiscard = await askToConfirm({
      title: t('account.edit.discardTitle'),
      confirmLabel: t('account.edit.discard'),
      cancelLabel: t('account.edit.keep'),
      destructive: true,
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <FormLayout>
      <AvatarEditor user={user} />
      <DisplayNameField {...form.field('displayName')} />
      <SubmitButton form={form} label={t('account.edit.save')} />
    </FormLayout>
  );
}
