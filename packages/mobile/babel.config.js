// Compiles the app for Metro and Jest, and writes the server's address into it.

module.exports = api => {
  if (api.env('production')) requireHttps(process.env.KICKSTAND_SERVER_URL);

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    overrides: [
      {
        // A function, as Metro also loads this configuration with no file.
        test: file => file?.endsWith('serverUrl.ts') ?? false,
        plugins: ['transform-inline-environment-variables'],
      },
    ],
  };
};

function requireHttps(address) {
  if (!URL.canParse(address) || !address.startsWith('https://')) {
    throw new Error(
      'A release build needs KICKSTAND_SERVER_URL set to an https:// address.'
    );
  }
}
