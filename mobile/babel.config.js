// These run in a browser as they are. The preset would rewrite their private fields, making each use a slow call.
const PLAIN_IN_BROWSER = /node_modules[\\/](kysely|@tanstack[\\/]query-core|@journeyapps[\\/]wa-sqlite)[\\/]/;

// SQLite's loader asks for its own address, which only a module can. Metro bundles it into a plain script.
const withoutImportMeta = () => ({
  visitor: { MetaProperty: (path) => void path.replaceWithSourceString('({ url: self.location.href })') },
});

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    overrides: [
      { exclude: (file) => isWeb && PLAIN_IN_BROWSER.test(file), presets: ['babel-preset-expo'] },
      { include: (file) => /wa-sqlite\.mjs$/.test(file), plugins: [withoutImportMeta] },
    ],
    // Bundles only the parts of Paper that the app imports.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
