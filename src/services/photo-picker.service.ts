import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type {
  PhotoFacts,
  PhotoSource,
  PickOutcome,
} from '../types/photo-picker.types';
import { requestPermission } from './permissions.service';

export interface PickedPhoto extends PhotoFacts {
  /** A temporary file, for `keepPhoto`. */
  uri: string;
}

/** Brings a 24-megapixel photo in under the size limit. */
const JPEG_QUALITY = 0.7;

const STATUS_BY_ERROR = {
  permission: 'denied',
  camera_unavailable: 'no-camera',
  others: 'failed',
} as const;

async function openCamera(): Promise<ImagePickerResponse> {
  // Without permission, iOS shows a black viewfinder and reports nothing.
  if ((await requestPermission('camera')) !== 'granted') {
    return { errorCode: 'permission' };
  }
  return launchCamera({
    mediaType: 'photo',
    quality: JPEG_QUALITY,
    presentationStyle: 'fullScreen',
  });
}

/** The system's picker hands over what is chosen, and needs no permission. */
function openLibrary(limit: number): Promise<ImagePickerResponse> {
  return launchImageLibrary({
    mediaType: 'photo',
    // 0 would mean no limit.
    selectionLimit: Math.max(1, limit),
    assetRepresentationMode: 'compatible',
    // Below 1, Android re-encodes WebP as JPEG and turns transparency black.
    quality: Platform.OS === 'ios' ? JPEG_QUALITY : 1,
  });
}

/** Android may end the app behind the picker: save any draft first. */
export async function pickPhotos(
  source: PhotoSource,
  limit: number,
): Promise<PickOutcome<PickedPhoto>> {
  const response =
    source === 'camera' ? await openCamera() : await openLibrary(limit);
  if (response.errorCode) {
    return { status: STATUS_BY_ERROR[response.errorCode] };
  }
  if (!response.assets) {
    return { status: 'cancelled' };
  }
  const hasRealNames = Platform.OS === 'android' && source === 'library';
  const photos = response.assets.map(
    ({ uri = '', fileName, fileSize = 0 }) => ({
      uri,
      name: hasRealNames ? fileName : undefined,
      bytes: fileSize,
    }),
  );
  return { status: 'picked', photos };
}
