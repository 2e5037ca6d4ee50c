const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_STATEMENTS = `
    // Keeps names and notes out of the recent apps list, which stores a screenshot.
    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }
    // Android restores a task with its first intent, whose link the app has already handled.
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent.setData(null)
    }`;

/** Inserts KOTLIN_STATEMENTS before `super.onCreate`, in which expo-linking reads the intent. */
function withMainActivitySetup(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'main-activity-setup',
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_STATEMENTS,
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

module.exports = { withMainActivitySetup };
