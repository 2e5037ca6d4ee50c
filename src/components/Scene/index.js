import city from '../../../assets/art/cover-city.svg';
import coast from '../../../assets/art/cover-coast.svg';
import desert from '../../../assets/art/cover-desert.svg';
import mountains from '../../../assets/art/cover-mountains.svg';
import savanna from '../../../assets/art/cover-savanna.svg';
import terraces from '../../../assets/art/cover-terraces.svg';
import { DecorativeImage } from '../DecorativeImage';

const SOURCES = { city, coast, desert, mountains, savanna, terraces };

/** A bundled landscape, cropped to the size that `style` gives it. */
export function Scene({ name, style }) {
  return <DecorativeImage source={SOURCES[name]} style={style} />;
}
