/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { expo } from '../app.json';

const TEMPLATE = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');

/** What a plugin of app.json makes of a file in the project that `expo prebuild` starts from. */
const prebuilt = async (plugin, platform, mod, file) => {
  expect(expo.plugins).toContain(`./plugins/${plugin}`);
  const contents = execFileSync('tar', ['-xzOf', TEMPLATE, `package/${platform}/${file}`], { encoding: 'utf8' });
  const { mods } = require(`../plugins/${plugin}`)({});
  const { modResults } = await mods[platform][mod]({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
};

test('Android pings its connections, from before React Native makes its client', async () => {
  const file = 'app/src/main/java/com/helloworld/MainApplication.kt';
  expect(await prebuilt('withConnectionPings', 'android', 'mainApplication', file)).toMatch(
    /super\.onCreate\(\).*pingInterval.*loadReactNative\(this\)/s,
  );
});

test('iOS leaves the register’s folder out of backups at each launch', async () => {
  expect(await prebuilt('withoutCloudBackup', 'ios', 'appDelegate', 'HelloWorld/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*"SQLite".*startReactNative/s,
  );
});
