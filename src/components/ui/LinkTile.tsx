import { Chevron } from './Icon';
import { Point, type PointProps } from './Point';
import { Fill } from './Row';
import { Tile } from './Tile';

/** A row that leads to another screen. */
export const LinkTile = ({ onPress, ...point }: PointProps & { onPress(): void }) => (
  <Tile aria-label={`${point.title}: ${point.text}`} onPress={onPress}>
    <Fill>
      <Point {...point} />
    </Fill>
    <Chevron />
  </Tile>
);
