module.exports = ({ config }) => {
  // Without the server's address the build would succeed, and the app would fail at launch.
  if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must be set to the https:// origin of the server');
  }
  return config;
};
