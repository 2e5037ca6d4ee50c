import appIcon from '../../../assets/art/app-icon.svg';
import { sizes } from '../../theme';
import { DecorativeImage } from '../DecorativeImage';

const CORNER_RADIUS_RATIO = 0.225;

export function AppIcon({ size = sizes.avatar }) {
  return (
    <DecorativeImage
      source={appIcon}
      style={{
        borderRadius: size * CORNER_RADIUS_RATIO,
        height: size,
        width: size,
      }}
    />
  );
}
