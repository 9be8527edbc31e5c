import plist from '@expo/plist';

import { askAutolinking, readText, WIDGETS } from './project.mjs';

const APP = 'Earthshine';
const EXTENSION = 'ExpoWidgetsTarget';
const ID = 'app.earthshine.journal';
const GROUP = `group.${ID}`;

const USAGE_TEXTS = {
  NSFaceIDUsageDescription: 'Earthshine uses Face ID to unlock your journal.',
  NSLocationWhenInUseUsageDescription:
    'Earthshine uses your approximate location to work out when the Sun and Moon rise and set. It is never uploaded.',
  // expo-location links Core Motion, and the App Store refuses such a build without this text.
  NSMotionUsageDescription:
    'Earthshine does not read your motion or fitness activity, and never asks for it.',
};

const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, capture]) => capture);

/** Built with Xcode 27, an app without the scene life cycle dies at launch. */
const sceneChecks = ({ UIApplicationSceneManifest: scenes }, appDelegate) => [
  {
    what: 'iOS: Expo’s scene delegate runs the app',
    found:
      scenes?.UISceneConfigurations.UIWindowSceneSessionRoleApplication.map(
        (scene) => scene.UISceneDelegateClassName,
      ),
    expected: ['EXExpoAppSceneDelegate'],
  },
  {
    what: 'iOS: there is one window, for the Lock to cover',
    found: scenes?.UIApplicationSupportsMultipleScenes,
    expected: false,
  },
  {
    what: 'iOS: the app delegate leaves starting React Native to the scene',
    found: appDelegate.match(
      /ExpoReactNativeFactoryProvider|startReactNative/g,
    ),
    expected: ['ExpoReactNativeFactoryProvider'],
  },
];

export const iosChecks = (project) => {
  const read = (...path) => readText(project, 'ios', ...path);
  const readPlist = (...path) => ({ ...plist.default.parse(read(...path)) });
  const info = readPlist(APP, 'Info.plist');
  const infoLike = (pattern) =>
    Object.fromEntries(
      Object.entries(info).filter(([key]) => pattern.test(key)),
    );
  const xcode = read(`${APP}.xcodeproj`, 'project.pbxproj');
  const widgets = captures(read(EXTENSION, 'index.swift'), /(\w+)\(\)/g)
    .filter((name) => xcode.includes(`${name}.swift in Sources`))
    .map((name) => [
      name,
      ...captures(read(EXTENSION, `${name}.swift`), /DisplayName\("(.*)"\)/g),
    ]);

  return [
    {
      what: 'iOS: the app and its widget extension',
      found: new Set(captures(xcode, /BUNDLE_IDENTIFIER = "?([\w.]+)/g)),
      expected: new Set([ID, `${ID}.widgets`]),
    },
    ...sceneChecks(info, read(APP, 'AppDelegate.swift')),
    {
      what: 'iOS: AsyncStorage is built from its patched source',
      found: askAutolinking(project, 'resolve', 'apple').configuration
        ?.buildFromSource,
      expected: ['RNCAsyncStorage'],
    },
    {
      what: 'iOS: four widgets',
      found: Object.fromEntries(widgets),
      expected: WIDGETS,
    },
    ...[APP, EXTENSION].flatMap((target) => [
      {
        what: `iOS: ${target} is entitled to the app group and nothing else`,
        found: readPlist(target, `${target}.entitlements`),
        expected: { 'com.apple.security.application-groups': [GROUP] },
      },
      {
        what: `iOS: ${target} keeps timelines in the app group`,
        found: readPlist(target, 'Info.plist').ExpoWidgetsAppGroupIdentifier,
        expected: GROUP,
      },
    ]),
    {
      what: 'iOS: the permission texts, and no others',
      found: infoLike(/UsageDescription$/),
      expected: USAGE_TEXTS,
    },
    {
      what: 'iOS: no background modes, Live Activities or file sharing',
      found: infoLike(/BackgroundModes|LiveActivities|FileSharing/),
      expected: {},
    },
    ...Object.entries({
      ITSAppUsesNonExemptEncryption: false,
      NSLocationDefaultAccuracyReduced: true,
      RCTAsyncStorageExcludeFromBackup: true,
      UIRequiresFullScreen: false,
    }).map(([key, expected]) => ({
      what: `iOS: ${key} is ${expected}`,
      found: info[key],
      expected,
    })),
  ];
};
