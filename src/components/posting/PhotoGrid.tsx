import Earlier from '@material-design-icons/svg/filled/arrow_back.svg';
import Later from '@material-design-icons/svg/filled/arrow_forward.svg';
import Delete from '@material-design-icons/svg/outlined/delete.svg';
import Star from '@material-design-icons/svg/outlined/star_outline.svg';
import { clamp, compact } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import {
  moveWithin,
  type DraftPhotos,
} from '../../libs/posting/useDraftPhotos';
import { RADIUS } from '../../libs/theme/measures';
import { themedStyles, usePalette } from '../../libs/theme/theme';
import { ActionMenu, type MenuAction } from '../ActionMenu';
import { DraggableCell, type Shift } from './DraggableCell';
import { PhotoTile } from './PhotoTile';

const COLUMNS = 3;
const HALF_GAP = 5;

const columnOf = (index: number) => index % COLUMNS;
const rowOf = (index: number) => Math.floor(index / COLUMNS);

/** Photos in the seller's order, changed by dragging or from a tile's menu. */
export function PhotoGrid({
  photos,
  isAdding,
  move,
  remove,
  retry,
}: DraftPhotos) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [cellSize, setCellSize] = useState(1);
  const [lifted, setLifted] = useState<number | null>(null);
  const [target, setTarget] = useState(0);
  const [menu, setMenu] = useState({ index: 0, isOpen: false });
  const isDragging = useRef(false);
  const last = photos.length - 1;
  const order = lifted === null ? photos : moveWithin(photos, lifted, target);

  function indexUnder(from: number, { x, y }: Shift) {
    const column = clamp(
      columnOf(from) + Math.round(x / cellSize),
      0,
      COLUMNS - 1,
    );
    const row = Math.max(0, rowOf(from) + Math.round(y / cellSize));
    return Math.min(row * COLUMNS + column, last);
  }

  const shiftBetween = (from: number, to: number): Shift => ({
    x: (columnOf(to) - columnOf(from)) * cellSize,
    y: (rowOf(to) - rowOf(from)) * cellSize,
  });

  function drag(index: number, shift: Shift) {
    isDragging.current = true;
    setLifted(index);
    setTarget(indexUnder(index, shift));
  }

  function drop(index: number, shift: Shift | null) {
    setTimeout(() => (isDragging.current = false));
    setLifted(null);
    if (shift) {
      move(index, indexUnder(index, shift));
    }
  }

  /** A browser ends a drag with a click on whatever was held. */
  const unlessDragged = (action: () => void) => () => {
    if (!isDragging.current) {
      action();
    }
  };

  const actionsFor = (index: number): MenuAction[] =>
    compact([
      index > 0 && {
        label: t('posting.photos.makeCover'),
        icon: Star,
        onPress: () => move(index, 0),
      },
      index > 0 && {
        label: t('posting.photos.moveEarlier'),
        icon: Earlier,
        onPress: () => move(index, index - 1),
      },
      index < last && {
        label: t('posting.photos.moveLater'),
        icon: Later,
        onPress: () => move(index, index + 1),
      },
      {
        label: t('posting.remove'),
        icon: Delete,
        destructive: true,
        onPress: () => remove(index),
      },
    ]);

  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) =>
        setCellSize(nativeEvent.layout.width / COLUMNS)
      }
    >
      {photos.map((photo, index) => (
        <DraggableCell
          key={photo.file ?? photo.url}
          isLifted={index === lifted}
          aside={shiftBetween(
            index,
            index === lifted ? index : order.indexOf(photo),
          )}
          onDrag={shift => drag(index, shift)}
          onDrop={shift => drop(index, shift)}
          style={styles.cell}
        >
          <PhotoTile
            photo={photo}
            number={index + 1}
            onPress={unlessDragged(() => setMenu({ index, isOpen: true }))}
            onRetry={unlessDragged(() => retry(photo))}
            onRemove={unlessDragged(() => remove(index))}
          />
        </DraggableCell>
      ))}
      {isAdding && (
        <View style={styles.cell}>
          <ActivityIndicator
            aria-label={t('posting.reasons.adding')}
            color={palette.soft}
            style={styles.adding}
          />
        </View>
      )}
      <ActionMenu
        visible={menu.isOpen}
        title={t('posting.photos.numbered', { number: menu.index + 1 })}
        actions={actionsFor(menu.index)}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  grid: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -HALF_GAP,
  },
  // A hair under a third, so that rounding never wraps the last column.
  cell: { width: '33.3%', aspectRatio: 1, padding: HALF_GAP },
  adding: {
    flex: 1,
    borderRadius: RADIUS.thumb,
    backgroundColor: palette.card,
  },
}));
