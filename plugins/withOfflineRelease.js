const withAndroidFile = require('./withAndroidFile');

const contents = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
</manifest>
`;

/** Takes the network from Android's release build alone, since a debug build loads its code from Metro. */
const withOfflineRelease = (config) =>
  withAndroidFile(config, { path: 'release/AndroidManifest.xml', contents });

module.exports = withOfflineRelease;
