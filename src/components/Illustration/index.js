import { useWindowDimensions } from 'react-native';

import camera from '../../../assets/art/illustration-camera.svg';
import complete from '../../../assets/art/illustration-complete.svg';
import invite from '../../../assets/art/illustration-invite.svg';
import mail from '../../../assets/art/illustration-mail.svg';
import note from '../../../assets/art/illustration-note.svg';
import offline from '../../../assets/art/illustration-offline.svg';
import reminder from '../../../assets/art/illustration-reminder.svg';
import story from '../../../assets/art/illustration-story.svg';
import { DecorativeImage } from '../DecorativeImage';

const SOURCES = {
  camera,
  complete,
  invite,
  mail,
  note,
  offline,
  reminder,
  story,
};
const MAX_DIAMETER = 184;
const WINDOW_HEIGHT_RATIO = 0.21;

/** A round illustration. It shrinks in a short window to leave room for text. */
export function Illustration({ name }) {
  const { height } = useWindowDimensions();
  const diameter = Math.min(
    MAX_DIAMETER,
    Math.round(height * WINDOW_HEIGHT_RATIO),
  );

  return (
    <DecorativeImage
      source={SOURCES[name]}
      style={{ alignSelf: 'center', height: diameter, width: diameter }}
    />
  );
}
