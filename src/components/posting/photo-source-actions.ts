import Camera from '@material-design-icons/svg/outlined/photo_camera.svg';
import Library from '@material-design-icons/svg/outlined/photo_library.svg';
import { t } from '../../libs/i18n/i18n';
import type { PhotoSource } from '../../types/photo-picker.types';
import type { MenuAction } from '../ActionMenu';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Library },
] as const;

/** The rows of a menu that asks where one photo should come from. */
export function photoSourceActions(
  onChoose: (source: PhotoSource) => void,
): MenuAction[] {
  return SOURCES.map(({ source, icon }) => ({
    icon,
    label: t(`posting.photos.${source}`),
    onPress: () => onChoose(source),
  }));
}
