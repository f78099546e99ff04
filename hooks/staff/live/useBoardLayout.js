import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../../common/useServices.js';

const MIN_TABLET_SIDE = 600;
const MIN_TILE_WIDTH = 180;
const MIN_LARGE_TILE_WIDTH = 280;
const MAX_LARGE_TILE_COUNT = 16;

/** Sizes the tile grid for the window, and keeps the screen awake while it is a wall board. */
export function useBoardLayout(machineCount) {
  const { display } = useServices();
  const { width, height } = useWindowDimensions();
  const [isWallBoard, setIsWallBoard] = useState(false);
  useFocusEffect(
    useCallback(() => (isWallBoard ? display.keepAwake() : undefined), [display, isWallBoard]),
  );

  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const hasLargeTiles = isTablet && machineCount <= MAX_LARGE_TILE_COUNT;
  const minTileWidth = hasLargeTiles ? MIN_LARGE_TILE_WIDTH : MIN_TILE_WIDTH;
  return {
    isTablet,
    hasLargeTiles,
    columnCount: Math.max(2, Math.floor(width / minTileWidth)),
    isWallBoard,
    toggleWallBoard: () => setIsWallBoard(!isWallBoard),
  };
}
