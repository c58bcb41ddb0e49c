/** Fails a production bundle without an https API URL, with which index.ts would throw at launch. */
module.exports = function withApiUrlCheck(config) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isHttpsUrl = URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:';
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is ${apiUrl || 'not set'}.`);
  }
  return config;
};
