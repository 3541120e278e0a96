import AddPhoto from '@material-design-icons/svg/outlined/add_a_photo.svg';
import Camera from '@material-design-icons/svg/outlined/photo_camera.svg';
import Library from '@material-design-icons/svg/outlined/photo_library.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { choosePhotos } from '../../libs/posting/choose-photos';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Library },
] as const;

export function AttachButton({
  onChosen,
}: {
  onChosen: (file: string) => void;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('chat.composer.attach');
  const actions = SOURCES.map(({ source, icon }) => ({
    icon,
    label: t(`posting.photos.${source}`),
    async onPress() {
      const [file] = await choosePhotos(source, 1);
      if (file) {
        onChosen(file);
      }
    },
  }));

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
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
