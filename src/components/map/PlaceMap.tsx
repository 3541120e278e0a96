import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { boundsAround } from '#domain/bounds';
import type { Category } from '#domain/categories';
import type { Point } from '#domain/geo';
import { BLUR_METRES } from '#domain/limits';
import { themedStyles } from '../../libs/theme/theme';
import { canShowMap } from './can-show-map';
import { MapCanvas } from './MapCanvas';
import { MapMarker } from './MapMarker';
import { saleFace } from './marker-faces';

const METRES_SHOWN = {
  aroundCircle: BLUR_METRES.circleRadius * 1.35,
  aroundPin: 200,
};

interface Props {
  point: Point;
  /** Shows the circle around the point instead of a pin on it. */
  blurred: boolean;
  category?: Category;
  style?: StyleProp<ViewStyle>;
}

/** A still map of one place. */
export function PlaceMap({ point, blurred, category = 'other', style }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lat, lng } = point;
  const view = useMemo(
    () =>
      blurred
        ? {
            focus: boundsAround({ lat, lng }, METRES_SHOWN.aroundCircle),
            blurAreas: [{ lat, lng }],
          }
        : { focus: boundsAround({ lat, lng }, METRES_SHOWN.aroundPin) },
    [lat, lng, blurred],
  );

  if (!canShowMap()) {
    return null;
  }
  return (
    <View style={[styles.frame, style]}>
      <MapCanvas
        still
        label={t(blurred ? 'map.place.area' : 'map.place.exact')}
        {...view}
      >
        <MapMarker
          point={point}
          face={saleFace({ category, addressBlurred: blurred })}
        />
      </MapCanvas>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: { height: 180, overflow: 'hidden', backgroundColor: palette.card },
}));
