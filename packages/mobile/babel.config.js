// Compiles the app for Metro and Jest, and writes the server's address into it.

module.exports = api => {
  if (api.env('production')) requireHttps(process.env.KICKSTAND_SERVER_URL);

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['KICKSTAND_SERVER_URL'] },
      ],
      'react-native-worklets/plugin',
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
