const path = require('node:path');

const createMetroConfig = require('../metro.base');

// Expo's Fast Refresh server calls this method, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
};

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Cargo rewrites thousands of files in its build directory while Metro runs.
config.resolver.blockList = [config.resolver.blockList, /[/\\]server[/\\]target[/\\].*/].flat();

module.exports = config;
