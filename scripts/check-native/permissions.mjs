import { existsSync } from 'node:fs';
import { join } from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { askAutolinking, readText } from './project.mjs';

export const android = (name) => `android.permission.${name}`;

/** What Gradle dependencies ask for. Their manifests arrive only in a real build. */
const FROM_GRADLE = {
  'androidx.biometric:biometric': ['USE_BIOMETRIC', 'USE_FINGERPRINT'].map(
    android,
  ),
  'androidx.work:work-runtime': [
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ].map(android),
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    ...['ACCESS_NETWORK_STATE', 'INTERNET', 'WAKE_LOCK'].map(android),
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': [
    android('READ_APP_BADGE'),
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

export const readXml = (...path) =>
  configPlugins.XML.parseXMLAsync(readText(...path));

/** The Android libraries that autolinking adds, as `{ name, sourceDir }`. */
export const linkedLibraries = (project) => {
  const ask = (command) => askAutolinking(project, command, 'android');
  return [
    ...ask('resolve').modules.flatMap(({ packageName, projects }) =>
      projects.map(({ sourceDir }) => ({ name: packageName, sourceDir })),
    ),
    ...Object.values(ask('react-native-config').dependencies).map(
      ({ name, platforms }) => ({
        name,
        sourceDir: platforms.android.sourceDir,
      }),
    ),
  ];
};

const filesIn = (folders, names) =>
  folders
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .filter(existsSync);

const permissionTagsIn = async (folders) => {
  const files = filesIn(folders, [
    'src/main/AndroidManifest.xml',
    'src/main/AndroidManifestNew.xml',
    'src/release/AndroidManifest.xml',
  ]);
  return (await Promise.all(files.map((file) => readXml(file))))
    .flatMap(({ manifest }) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .map(({ $ }) => ({
      name: $['android:name'],
      isRemoval: $['tools:node'] === 'remove',
    }));
};

/** What Gradle's manifest merger would leave in a release: all that anyone asks for, less what the app removes. */
export const releasePermissions = async (appFolder, libraries) => {
  const folders = [appFolder, ...libraries.map(({ sourceDir }) => sourceDir)];
  const gradle = filesIn(folders, ['build.gradle', 'build.gradle.kts'])
    .map((file) => readText(file))
    .join('\n');
  const permissions = new Set(
    Object.entries(FROM_GRADLE).flatMap(([dependency, names]) =>
      gradle.includes(dependency) ? names : [],
    ),
  );
  for (const { name, isRemoval } of await permissionTagsIn(folders))
    if (!isRemoval) permissions.add(name);
  for (const { name, isRemoval } of await permissionTagsIn([appFolder]))
    if (isRemoval) permissions.delete(name);
  return [...permissions].sort();
};
