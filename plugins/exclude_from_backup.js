// Keeps the directory of app/platform/files.ts out of iOS backups. expo-file-system has no function for that.
// On Android, `allowBackup: false` in app.json has the same effect.
const {CodeGenerator, withAppDelegate} = require('expo/config-plugins');

const SWIFT_SOURCE = `    do {
      var privateDirectory = URL.documentsDirectory.appendingPathComponent("private", isDirectory: true)
      try FileManager.default.createDirectory(at: privateDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try privateDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding the private directory from backups failed: %@", error.localizedDescription)
    }`;

module.exports = (config) => withAppDelegate(config, (modConfig) => {
    // mergeContents throws when the anchor is missing, so a changed template fails the build.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
        tag: 'exclude-from-backup',
        src: modConfig.modResults.contents,
        newSrc: SWIFT_SOURCE,
        anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
        offset: 0,
        comment: '//',
    }).contents;
    return modConfig;
});
