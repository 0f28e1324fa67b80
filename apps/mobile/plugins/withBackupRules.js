// Includes the diary in Android's backup and device transfer, and excludes the token.
// The rules of expo-secure-store include only shared preferences, which omits the databases.
const { mkdirSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

const EXCLUDE_TOKEN = '<exclude domain="sharedpref" path="SecureStore.xml"/>'

const RULE_FILES = {
  'backup_rules.xml': `<full-backup-content>${EXCLUDE_TOKEN}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_TOKEN}</cloud-backup>
  <device-transfer>${EXCLUDE_TOKEN}</device-transfer>
</data-extraction-rules>`,
}

function writeRuleFiles(config) {
  const xmlDirectory = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml')
  mkdirSync(xmlDirectory, { recursive: true })
  for (const [fileName, rules] of Object.entries(RULE_FILES)) {
    writeFileSync(
      join(xmlDirectory, fileName),
      `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
    )
  }
  return config
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
  application.$['android:fullBackupContent'] = '@xml/backup_rules'
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
  return config
}

module.exports = function withBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRuleFiles]),
    referenceRuleFiles,
  )
}
