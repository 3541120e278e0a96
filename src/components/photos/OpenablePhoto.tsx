import { useState, type ComponentProps } from 'react';
import { Photo } from '../Photo';
import { Tappable } from '../Tappable';
import { PhotoViewer } from './PhotoViewer';

type Props = ComponentProps<typeof Photo> & { label: string };

/** A photo that a tap shows full screen. */
export function OpenablePhoto({ label, ...photo }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable aria-label={label} onPress={() => setIsOpen(true)}>
        <Photo {...photo} />
      </Tappable>
      {isOpen && (
        <PhotoViewer
          photos={[{ url: photo.url }]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
