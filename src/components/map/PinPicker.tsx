import South from '@material-design-icons/svg/filled/keyboard_arrow_down.svg';
import West from '@material-design-icons/svg/filled/keyboard_arrow_left.svg';
import East from '@material-design-icons/svg/filled/keyboard_arrow_right.svg';
import North from '@material-design-icons/svg/filled/keyboard_arrow_up.svg';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { boundsAround } from '#domain/bounds';
import { metresBetween, movePoint, type Point } from '#domain/geo';
import { RADIUS } from '../../libs/theme/measures';
import { themedStyles } from '../../libs/theme/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { canShowMap } from './can-show-map';
import { MapCanvas } from './MapCanvas';
import { MapMarker } from './MapMarker';
import { MOVABLE_FACE } from './marker-faces';

const METRES_SHOWN = 150;
const NUDGE_METRES = 10;

const NUDGES = [
  { direction: 'west', bearing: 270, icon: West },
  { direction: 'north', bearing: 0, icon: North },
  { direction: 'south', bearing: 180, icon: South },
  { direction: 'east', bearing: 90, icon: East },
] as const;

interface Props {
  point: Point;
  onChange: (point: Point) => void;
}

/** A pin that is dragged, placed with a tap, or nudged with the arrows. */
export function PinPicker({ point, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focus, setFocus] = useState(() => boundsAround(point, METRES_SHOWN));
  const [lastInView, setLastInView] = useState(point);

  // The map follows a pin that something else has carried off, but stays put
  // under a finger.
  if (metresBetween(lastInView, point) > METRES_SHOWN / 2) {
    setLastInView(point);
    setFocus(boundsAround(point, METRES_SHOWN));
  }

  function place(placed: Point) {
    setLastInView(placed);
    onChange(placed);
  }

  if (!canShowMap()) {
    return null;
  }
  return (
    <View style={styles.frame}>
      <View style={styles.map}>
        <MapCanvas label={t('map.picker.map')} focus={focus} onPress={place}>
          <MapMarker
            point={point}
            face={MOVABLE_FACE}
            label={t('map.picker.pin')}
            onDrop={place}
          />
        </MapCanvas>
      </View>
      <View style={styles.nudges}>
        <AppText variant="hint" tone="soft" style={styles.hint}>
          {t('map.picker.nudge')}
        </AppText>
        {NUDGES.map(({ direction, bearing, icon }) => (
          <IconButton
            key={direction}
            icon={icon}
            label={t(`map.picker.${direction}`)}
            onPress={() => onChange(movePoint(point, NUDGE_METRES, bearing))}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  map: { height: 200 },
  nudges: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  hint: { flex: 1 },
}));
