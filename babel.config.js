module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    // Named here, and not left to the preset, to give it options: a browser runs worklets as plain functions,
    // so the carousel's chunk need not carry each one again as text.
    plugins: [
      ['react-native-worklets/plugin', { omitNativeOnlyData: isWeb, substituteWebPlatformChecks: isWeb }],
    ],
  };
};
