const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

const PINGS = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .pingInterval(20, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

// Under HTTP/2 a timeout ends only its own request, so Android would go on using a connection that died with the
// signal. An unanswered ping closes it.
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'connection-pings',
      src: mod.modResults.contents,
      newSrc: PINGS,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
