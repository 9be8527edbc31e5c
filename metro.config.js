const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// An alias, since a branch on a constant can reach a release through Metro's warm cache.
if (process.env.EARTHSHINE_EDITION === 'preview') {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      context,
      name === '@/services/edition'
        ? path.join(__dirname, 'dev/edition')
        : name,
      platform,
    );
}

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
