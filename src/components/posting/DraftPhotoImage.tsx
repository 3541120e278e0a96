import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { DraftPhoto } from '../../libs/posting/draft';
import { photoUri } from '../../libs/utils/photo.utils';
import { keptPhotoUri } from '../../services/photo-files.service';

/** Fills its parent with the device's copy, or failing that the server's. */
export function DraftPhotoImage({ file, url }: DraftPhoto) {
  const [localUri, setLocalUri] = useState<string>();
  const [isLocal, setIsLocal] = useState(file !== undefined);

  useEffect(() => {
    if (file) {
      void keptPhotoUri(file).then(uri => {
        setLocalUri(uri);
        setIsLocal(uri !== undefined);
      });
    }
  }, [file]);

  const uri = file && isLocal ? localUri : url && photoUri(url, 'thumb');
  return uri ? (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMethod="resize"
      // Most browsers cannot draw a HEIC file.
      onError={() => setIsLocal(false)}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
