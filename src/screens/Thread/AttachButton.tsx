import AddPhoto from '@material-design-icons/svg/outlined/add_a_photo.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { photoSourceActions } from '../../components/posting/photo-source-actions';
import { choosePhotos } from '../../libs/posting/choose-photos';
import type { PhotoSource } from '../../types/photo-picker.types';

export function AttachButton({
  onChosen,
}: {
  onChosen: (file: string) => void;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('chat.composer.attach');

  async function attachFrom(source: PhotoSource) {
    const [file] = await choosePhotos(source, 1);
    if (file) {
      onChosen(file);
    }
  }

  return (
    <>
      <IconButton
        icon={AddPhoto}
        tone="soft"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        visible={isOpen}
        title={label}
        actions={photoSourceActions(attachFrom)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
