import { XML } from 'expo/config-plugins';
import path from 'node:path';

import { compareLists } from './compare-lists';
import { APP_FOLDER } from './expo-cli';

const LOG_FILES = ['file/SQLite/log.db', 'file/SQLite/log.db-wal'];

interface RuleSet {
  include?: { $: { domain: string; path: string } }[];
}

interface RulesFile {
  'full-backup-content'?: RuleSet;
  'data-extraction-rules'?: { 'cloud-backup'?: RuleSet[]; 'device-transfer'?: RuleSet[] };
}

/** Takes a reference such as `@xml/rules`. A file that is not one of ours has no rules. */
async function readRulesFile(reference = ''): Promise<RulesFile> {
  const file = path.join(APP_FOLDER, 'plugins/android/res', `${reference.replace('@', '')}.xml`);
  return XML.readXMLAsync({ path: file, fallback: '<none/>' });
}

function compareWithLog(what: string, rules: RuleSet | undefined): string[] {
  const included = rules?.include?.map((rule) => `${rule.$.domain}/${rule.$.path}`) ?? [];
  return compareLists(what, included, LOG_FILES);
}

export async function findBackupProblems(
  application: Record<string, string | undefined>,
): Promise<string[]> {
  if (application['android:allowBackup'] !== 'true') return ['Android backup is turned off'];

  const older = await readRulesFile(application['android:fullBackupContent']);
  const newer = (await readRulesFile(application['android:dataExtractionRules']))[
    'data-extraction-rules'
  ];
  return [
    ...compareWithLog('file in backups up to Android 11', older['full-backup-content']),
    ...compareWithLog('file in cloud backups', newer?.['cloud-backup']?.[0]),
    ...compareWithLog('file in device transfers', newer?.['device-transfer']?.[0]),
  ];
}
