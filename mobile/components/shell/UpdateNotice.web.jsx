import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Workbox } from 'workbox-window';
import { Notice, useLanguage } from '../ui';

const CHECK_EVERY_MS = 30 * 60_000;

// Installs the service worker and offers a new version once it is downloaded. Left alone, it starts at the next opening.
const UpdateNotice = () => {
  const { t } = useLanguage();
  const [update, setUpdate] = useState(null);

  useEffect(() => {
    // A plain-http address has no service workers.
    if (__DEV__ || !navigator.serviceWorker) return;
    const worker = new Workbox('/sw.js');
    const reload = () => window.location.reload();
    const activate = () => {
      worker.addEventListener('controlling', reload);
      worker.messageSkipWaiting();
    };
    worker.addEventListener('waiting', () => {
      setUpdate({ start: activate });
      // Another tab may start the new version first. This one then waits for its own user.
      worker.addEventListener('controlling', () => setUpdate({ start: reload }));
    });
    worker.register().catch(console.warn);

    // A browser looks for a new version only when a page loads. A look that fails offline is made again later.
    const check = () => !document.hidden && worker.update().catch(() => {});
    const timer = setInterval(check, CHECK_EVERY_MS);
    document.addEventListener('visibilitychange', check);
    return () => {
      clearInterval(timer);
      document.removeEventListener('visibilitychange', check);
    };
  }, []);

  return (
    update && (
      <Notice
        message={t('shell.update.message')}
        action={{ label: t('shell.update.action'), onPress: update.start }}
        onDismiss={() => setUpdate(null)}
        style={styles.strip}
      />
    )
  );
};

const styles = StyleSheet.create({ strip: { borderRadius: 0 } });

export default UpdateNotice;
