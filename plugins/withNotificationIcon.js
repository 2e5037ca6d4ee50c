const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// 96 px is 24 dp at this density; Android scales it down for the others.
const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Copies `image`, white on transparent, to the drawable that notifications use as `smallIcon`. */
function withNotificationIcon(config, { image }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, image),
        path.join(platformProjectRoot, DRAWABLE_PATH),
      );
      return modConfig;
    },
  ]);
}

module.exports = { withNotificationIcon };
