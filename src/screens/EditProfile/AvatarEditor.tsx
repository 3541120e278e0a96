import Delete from '@material-design-icons/svg/outlined/delete.svg';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '#domain/user';
import { ActionMenu } from '../../components/ActionMenu';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { FieldNote } from '../../components/FieldNote';
import { photoSourceActions } from '../../components/posting/photo-source-actions';
import { choosePhotos } from '../../libs/posting/choose-photos';
import { uploadKeptPhoto } from '../../libs/posting/upload-photo';
import { changeProfile } from '../../libs/session/account';
import { describeError } from '../../libs/utils/error.utils';
import { removeKeptPhoto } from '../../services/photo-files.service';
import type { PhotoSource } from '../../types/photo-picker.types';

async function setAvatar(source: PhotoSource | 'none') {
  if (source === 'none') {
    await changeProfile({ avatarUrl: null });
    return;
  }
  const [file] = await choosePhotos(source, 1);
  if (file) {
    const photo = await uploadKeptPhoto(file).finally(() =>
      removeKeptPhoto(file),
    );
    await changeProfile({ avatarUrl: photo.url });
  }
}

/** Saves as soon as a photo is chosen. */
export function AvatarEditor({ user }: { user: User }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: setAvatar });

  const actions = photoSourceActions(mutate);
  if (user.avatarUrl) {
    actions.push({
      label: t('account.edit.removePhoto'),
      icon: Delete,
      destructive: true,
      onPress: () => mutate('none'),
    });
  }

  return (
    <View style={styles.editor}>
      <Avatar name={user.displayName} url={user.avatarUrl} size={96} />
      <Button
        variant="link"
        label={t(`account.edit.${user.avatarUrl ? 'change' : 'add'}Photo`)}
        busy={isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      {error && <FieldNote error={describeError(error)} />}
      <ActionMenu
        visible={isMenuOpen}
        title={t('account.edit.photo')}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center' },
});
