const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION = `    let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    for var folder in [documents, documents.appendingPathComponent("SQLite")] {
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(notBackedUp)
    }`;

// expo-sqlite keeps the register in Documents, which iCloud backs up. On Android, `allowBackup` does this job.
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-cloud-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUSION,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
