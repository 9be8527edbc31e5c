import { existsSync } from 'node:fs';
import { join } from 'node:path';

import {
  android,
  linkedLibraries,
  readXml,
  releasePermissions,
} from './permissions.mjs';
import { readText, WIDGETS } from './project.mjs';

/** docs/releasing.md gives the reason for each. */
const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'DETECT_SCREEN_CAPTURE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WAKE_LOCK',
].map(android);

const SCREEN_CHANGES = [
  'density',
  'orientation',
  'screenLayout',
  'screenSize',
  'smallestScreenSize',
];

/** Follows a reference such as `@xml/rules`. */
const readResource = (main, reference) =>
  readXml(main, 'res', `${reference.slice(1)}.xml`);

const widgetChecks = async (main, { receiver = [] }) => {
  const widgets = await Promise.all(
    receiver.map(async ({ $, 'meta-data': [meta] }) => {
      const provider = await readResource(main, meta.$['android:resource']);
      return {
        name: $['android:name'].split('.').at(-1),
        label: $['android:label'],
        period: provider['appwidget-provider'].$['android:updatePeriodMillis'],
      };
    }),
  );
  const hasClass = ({ name }) =>
    existsSync(join(main, `java/app/earthshine/journal/widget/${name}.java`));
  return [
    {
      what: 'Android: four widgets',
      found: Object.fromEntries(
        widgets.filter(hasClass).map(({ name, label }) => [name, label]),
      ),
      expected: WIDGETS,
    },
    {
      what: 'Android: widgets are redrawn every 30 minutes',
      found: new Set(widgets.map(({ period }) => period / 60_000)),
      expected: new Set([30]),
    },
  ];
};

const backupChecks = async (main, { $ }) => {
  const reference = $['android:dataExtractionRules'];
  const rules = reference && (await readResource(main, reference));
  const paths = (section, rule) =>
    rules?.['data-extraction-rules'][section]?.[0][rule]?.map(
      ({ $: { domain, path } }) => `${domain}/${path}`,
    );
  return [
    {
      what: 'Android: allowBackup is false',
      found: $['android:allowBackup'],
      expected: 'false',
    },
    {
      what: 'Android: everything is left out of cloud backups',
      found: paths('cloud-backup', 'exclude'),
      expected: [
        'root/.',
        'file/.',
        'database/.',
        'sharedpref/.',
        'external/.',
      ],
    },
    {
      what: 'Android: only the journal’s database moves to a new phone',
      found: paths('device-transfer', 'include'),
      expected: ['database/RKStorage'],
    },
  ];
};

export const androidChecks = async (project) => {
  const app = join(project, 'android/app');
  const main = join(app, 'src/main');
  const { manifest } = await readXml(main, 'AndroidManifest.xml');
  const [application] = manifest.application;
  const named = (tags, name) =>
    tags.find(({ $ }) => $['android:name'] === name)?.$;
  const activity = named(application.activity, '.MainActivity');
  const handled = activity['android:configChanges'].split('|');
  const libraries = linkedLibraries(project);

  return [
    ...(await widgetChecks(main, application)),
    {
      what: 'Android: only its own widget library is linked',
      found: libraries
        .map(({ name }) => name)
        .filter((name) => name.includes('widget')),
      expected: ['react-native-android-widget'],
    },
    {
      what: 'Android: a release has the permissions that it needs, and no others',
      found: await releasePermissions(app, libraries),
      expected: PERMISSIONS,
    },
    {
      what: 'Android: a debug build can reach Metro',
      found: { ...named(manifest['uses-permission'], android('INTERNET')) },
      expected: { 'android:name': android('INTERNET') },
    },
    ...(await backupChecks(main, application)),
    {
      what: 'Android: the database may grow to 512 MB',
      found: readText(project, 'android/gradle.properties').match(
        /^AsyncStorage_db_size_in_MB=(.*)$/m,
      )?.[1],
      expected: '512',
    },
    {
      what: 'Android: the activity outlives folding, rotating and resizing',
      found: SCREEN_CHANGES.filter((change) => handled.includes(change)),
      expected: SCREEN_CHANGES,
    },
  ];
};
